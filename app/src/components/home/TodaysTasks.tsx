import { memberName, plural, plusDays } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { progressOf, workOn } from '@/components/chores/work';
import { WorkList } from '@/components/chores/WorkList';
import { Banner, Card, EmptyState, Section } from '@/components/common';
import { useFamily } from '@/hooks/data';

/** A miss ends a streak, and the day after is when somebody still remembers why it happened. */
function MissedYesterday({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const date = useFamily(({ today }) => plusDays(today, -1));
  const missed = useFamily((family) => progressOf(workOn(family, childId, date)).missed);
  if (missed === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon="calendar"
      text={`${plural(missed, 'task')} missed yesterday`}
      action={{
        label: 'Take a look',
        onPress: () => navigation.navigate('ChildsDay', { childId, date }),
      }}
    />
  );
}

export const TodaysTasks = memo(function TodaysTasks({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const name = useFamily((family) => memberName(family, childId));
  const today = useFamily((family) => family.today);
  const work = useFamily((family) => workOn(family, childId, today));
  return (
    <Section title="Today’s tasks">
      {work.length === 0 && (
        <Card>
          <EmptyState
            compact
            icon="sunny"
            title={`Nothing for ${name} today`}
            action={{ label: 'Add a task', onPress: () => navigation.navigate('TaskEditor') }}
            secondaryAction={{
              label: 'Get task ideas',
              icon: 'bulb',
              onPress: () => navigation.navigate('TaskIdeas', { childId }),
            }}
          />
        </Card>
      )}
      <WorkList work={work} day={today} />
      <MissedYesterday childId={childId} />
    </Section>
  );
});
