import type { Child, WeeklyReport } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, EmptyState, ProgressRing, Text, Touchable } from '@/components/common';
import { useShades } from '@/hooks/useColors';
import { formatDate } from '@/utils/dates';
import {
  ASSIGNED,
  comparedWith,
  doneOf,
  isAssigned,
  outcomeOf,
  OUTCOMES,
  type PartProps,
  percent,
  rateChange,
} from '@/utils/report';
import { plural } from '@/utils/text';
import { Change } from './Change';

/** A week in which nothing counts: time off, or no tasks. */
function QuietWeek({ report, child }: { report: WeeklyReport; child: Child }) {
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

function standingOf(report: WeeklyReport): string {
  if (report.previous) return `Compared with ${comparedWith(report)}`;
  const first = report.work[0];
  return first ? `The first week, from ${formatDate(first.date, 'EEEE')}` : 'Before the first task';
}

function Outcomes({ report, show }: PartProps) {
  const outcomes = [...ASSIGNED, 'excused' as const].filter(
    (outcome) => report[outcome] > 0 || outcome === 'done' || outcome === 'missed',
  );
  return (
    <View className="flex-row flex-wrap border-t border-line px-1">
      {outcomes.map((outcome) => {
        const { label: title, tone } = OUTCOMES[outcome];
        return (
          <Touchable
            key={outcome}
            aria-label={`${report[outcome]} ${title.toLowerCase()}`}
            onPress={() =>
              show({
                of: 'work',
                title,
                matches: (one) =>
                  one.date <= report.today && outcomeOf(one, report.today) === outcome,
              })
            }
            className="min-h-11 grow items-center px-0.5 py-2.5"
          >
            <Text variant="strong" weight="heavy" tone={report[outcome] > 0 ? tone : 'muted'}>
              {report[outcome]}
            </Text>
            <Text variant="tiny" tone="muted">
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function Completion({ report, show, color }: PartProps & { color: string }) {
  const { rate, previous } = report;
  return (
    <Touchable
      onPress={() =>
        show({
          of: 'work',
          title: 'All that was due',
          matches: (one) => isAssigned(one, report.today),
        })
      }
      className="flex-row items-center gap-4 p-4"
    >
      <ProgressRing
        value={report.done}
        pending={report.waiting}
        max={report.assigned}
        size={104}
        color={color}
        label={`${percent(rate)} done`}
      >
        <Text variant="number" className="text-[23px] leading-[30px]">
          {percent(rate)}
        </Text>
      </ProgressRing>
      <View className="flex-1">
        <Text variant="number" testID="report-done">
          {doneOf(report)}
        </Text>
        <Text variant="label" tone="neutral">
          {report.inProgress ? 'Tasks done so far' : 'Tasks done'}
        </Text>
        {previous && <Change of={rateChange(report)} unit={`% (${doneOf(previous)})`} />}
      </View>
    </Touchable>
  );
}

/** How the week went, at a glance. */
export function WeekHero({ child, ...parts }: PartProps & { child: Child }) {
  const shades = useShades('brand', child.color);
  const { report } = parts;
  return (
    <Card padded={false}>
      <View className="px-4 py-3" style={{ backgroundColor: shades.tint }}>
        <Text variant="heading" color={shades.text}>
          {child.name}’s week
        </Text>
        <Text variant="caption" color={shades.text}>
          {standingOf(report)}
        </Text>
      </View>
      {report.assigned > 0 ? (
        <>
          <Completion color={child.color} {...parts} />
          <Outcomes {...parts} />
        </>
      ) : (
        <View className="p-3">
          <QuietWeek report={report} child={child} />
        </View>
      )}
    </Card>
  );
}
