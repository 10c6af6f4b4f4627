import { daysFrom, plural } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { IconCircle, ListCard, ListRow, Pill, Section } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { breaksOf, cancelBreak, formatBreak, namesOf } from './breaks';

/** A child's recent and coming days off. New ones start from `date`. */
export function DaysOff({ childId, date }: { childId: string; date: string }) {
  const navigation = useNavigation();
  const breaks = useFamily((family) => breaksOf(family, childId));
  return (
    <Section title="Days off">
      <ListCard>
        {breaks.map((days) => (
          <ListRow
            key={days.from}
            testID="days-off"
            title={formatBreak(days)}
            subtitle={`${plural(daysFrom(days.from, days.to).length, 'day')} · ${namesOf(days.children)}`}
            leading={<IconCircle icon="sunny" tone="routine" />}
            action={
              <Pill
                label="Cancel"
                edits
                tone="neutral"
                aria-label={`Cancel ${formatBreak(days)}`}
                onPress={() => void cancelBreak(days, childId)}
              />
            }
          />
        ))}
        <ListRow
          title="Give days off"
          subtitle="For illness or a holiday"
          aria-label="Give days off"
          leading={<IconCircle icon="add" />}
          onPress={() => navigation.navigate('DaysOffEditor', { childId, date })}
        />
      </ListCard>
    </Section>
  );
}
