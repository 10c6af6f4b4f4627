import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { approveWork } from '@/components/approval/decisions';
import { useWaiting } from '@/components/approval/waiting';
import { Avatar, Button, IconCircle, ListCard, ListRow, Pill, Section } from '@/components/common';
import { useNow } from '@/hooks/data';
import { timeAgo } from '@/utils/dates';

const FIRST_ROWS = 5;

/** Every child's work that waits for a caregiver. */
export function WaitingApprovals() {
  const navigation = useNavigation();
  const waiting = useWaiting();
  const now = Date.parse(useNow('minute'));
  const [rows, setRows] = useState(FIRST_ROWS);

  return (
    <Section title="Waiting for approval" count={waiting.length} countTone="points">
      <ListCard>
        {waiting.length === 0 && (
          <ListRow
            title="All caught up"
            subtitle="Ticked tasks arrive here."
            leading={<IconCircle icon="checkmark-done" tone="brand" />}
          />
        )}
        {waiting.slice(0, rows).map(({ instance, name, color }) => (
          <ListRow
            key={instance.id}
            testID="waiting-row"
            title={instance.title}
            subtitle={`${name} · ${timeAgo(instance.doneAt ?? now, now)}`}
            leading={<Avatar name={name} color={color} />}
            aria-label={`Review ${instance.title} for ${name}`}
            onPress={() => navigation.navigate('Approve', { instanceId: instance.id })}
            action={
              <Pill
                label="Approve"
                solid
                aria-label={`Approve ${instance.title} for ${name}`}
                onPress={() => void approveWork(instance, name)}
              />
            }
          />
        ))}
      </ListCard>
      {waiting.length > rows && (
        <Button label="Show more" variant="ghost" onPress={() => setRows(rows * 3)} />
      )}
    </Section>
  );
}
