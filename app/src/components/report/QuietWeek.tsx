import type { Child, WeeklyReport } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@/components/common';
import { plural } from '@/utils/text';

/** A week in which nothing counts: time off, or no tasks. */
export function QuietWeek({ report, child }: { report: WeeklyReport; child: Child }) {
  const navigation = useNavigation();
  const { daysOff, excused, inProgress } = report;
  if (daysOff.length > 0 || excused > 0) {
    return (
      <EmptyState
        compact
        icon="sunny"
        tone="routine"
        title={daysOff.length === 7 ? 'A week off' : 'Time off'}
        text={`${excused > 0 ? `${plural(excused, 'task')} excused. ` : ''}Nothing counts against ${child.name}, and the streak is safe.`}
      />
    );
  }
  const findTasks = () => navigation.navigate('TaskIdeas', { childId: child.id });
  return (
    <EmptyState
      compact
      icon="leaf"
      title={inProgress ? 'Nothing due so far' : 'Nothing was due'}
      text={
        inProgress ? 'Each task appears here on its day.' : `${child.name} had no tasks that week.`
      }
      action={
        inProgress ? { label: 'Get task ideas', icon: 'bulb', onPress: findTasks } : undefined
      }
    />
  );
}
