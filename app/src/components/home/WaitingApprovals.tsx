import { useNavigation } from '@react-navigation/native';
import { useQueue } from '@/components/approval/waiting';
import { WaitingRow } from '@/components/approval/WaitingRow';
import { Button, IconCircle, ListCard, ListRow, Section, TapGuard } from '@/components/common';
import { useFamily, useNow } from '@/hooks/data';
import { formatDay, timeAgo } from '@/utils/dates';

const SHOWN = 3;

/** The start of the family's queue, and the way to the rest. */
export function WaitingApprovals() {
  const navigation = useNavigation();
  const now = Date.parse(useNow('minute'));
  const today = useFamily((family) => family.today);
  const hasTasks = useFamily(({ tasks }) => tasks.length > 0);
  const waiting = useQueue().flatMap(({ child, work }) =>
    work.map((instance) => ({ child, instance })),
  );
  // A new family's next step, adding a task, takes this place.
  if (!hasTasks && waiting.length === 0) return null;

  return (
    <Section title="Waiting for approval" count={waiting.length} countTone="points">
      <TapGuard showing={waiting.length}>
        <ListCard>
          {waiting.length === 0 && (
            <ListRow
              title="All caught up"
              subtitle="Ticked tasks arrive here."
              leading={<IconCircle icon="checkmark-done" tone="brand" />}
            />
          )}
          {waiting.slice(0, SHOWN).map(({ child: { name, color }, instance }) => {
            const { id, date, doneAt } = instance;
            const when = date === today ? timeAgo(doneAt ?? now, now) : formatDay(date, today);
            const row = { instance, name, color, caption: `${name} · ${when}` };
            return <WaitingRow key={id} {...row} />;
          })}
          {waiting.length > 1 && (
            <Button
              label={`See all ${waiting.length}`}
              variant="ghost"
              size="small"
              icon="list"
              onPress={() => navigation.navigate('Approvals')}
            />
          )}
        </ListCard>
      </TapGuard>
    </Section>
  );
}
