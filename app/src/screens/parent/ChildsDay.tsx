import { daysFrom, earliestChangeableDay } from '@chores/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { refresh } from '@/api';
import { DayLegend } from '@/components/chores/DayRing';
import { useChild } from '@/components/chores/useChild';
import { progressOf, workOn } from '@/components/chores/work';
import { WorkList } from '@/components/chores/WorkList';
import { Card, EmptyState, Screen, Section } from '@/components/common';
import { DaysOff } from '@/components/days/DaysOff';
import { DayStrip } from '@/components/days/DayStrip';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { useFamily } from '@/hooks/data';
import { useParams } from '@/navigation/params';
import { formatDay } from '@/utils/dates';
import { ChildGone } from './ChildGone';

export default function ChildsDay() {
  const navigation = useNavigation();
  const { childId, date: asked } = useParams<'ChildsDay'>();
  const child = useChild(childId);
  const today = useFamily((family) => family.today);
  const date = daysFrom(earliestChangeableDay(today), today).find((day) => day === asked) ?? today;
  const work = useFamily((family) => workOn(family, childId, date));
  if (!child) return <ChildGone title="Days" />;

  const show = (day: string) => navigation.dispatch(CommonActions.setParams({ date: day }));
  return (
    <Screen
      title="Days"
      subtitle={child.name}
      top={<DayStrip childId={childId} chosen={date} onChoose={show} />}
      onRefresh={refresh}
    >
      <FamilyTimeNote />
      <Section title={formatDay(date, today)}>
        {work.length > 0 ? (
          <DayLegend progress={progressOf(work)} color={child.color} />
        ) : (
          <Card>
            <EmptyState
              compact
              icon="sunny"
              title="No tasks on this day"
              text="A free day never ends a streak."
            />
          </Card>
        )}
        <WorkList work={work} day={date} />
      </Section>
      <DaysOff childId={childId} date={date} />
    </Screen>
  );
}
