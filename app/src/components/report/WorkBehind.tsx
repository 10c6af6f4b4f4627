import { memberName, type ReportWork, type TaskInstance, type WeeklyReport } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { TaskLayout } from '@/components/chores/TaskLayout';
import { InstanceRow } from '@/components/chores/WorkList';
import { ListCard, Pill, Text } from '@/components/common';
import { approveWork, useInstanceActions } from '@/hooks/useDecisions';
import { useFamily } from '@/hooks/useFamily';
import { formatDate } from '@/utils/dates';
import { outcomeOf, OUTCOMES } from '@/utils/report';

type ChildWork = ReportWork & { childId: string };

export const workOf = (reports: WeeklyReport[]): ChildWork[] =>
  reports.flatMap(({ childId, work }) => work.map((one) => ({ ...one, childId })));

const keyOf = ({ taskId, childId, date }: ChildWork) => taskId + childId + date;

interface RowProps {
  today: string;
  dayLabel?: string;
}

function CurrentWorkRow({ instance, today, dayLabel }: RowProps & { instance: TaskInstance }) {
  const open = useInstanceActions();
  const approve = instance.status === 'done_pending' && (
    <Pill
      label="Approve"
      edits
      solid
      aria-label={`Approve ${instance.title}`}
      onPress={() => void approveWork(instance)}
    />
  );
  const ahead =
    instance.date > today ? <Pill {...OUTCOMES[outcomeOf(instance, today)]} /> : undefined;
  return (
    <InstanceRow
      instance={instance}
      status={ahead}
      dayLabel={dayLabel}
      action={approve}
      onPress={() => open(instance)}
    />
  );
}

/** Work too old to change, of which the device holds only what the report says. */
function PastWorkRow({ work, today, dayLabel }: RowProps & { work: ReportWork }) {
  return (
    <TaskLayout
      testID="instance-row"
      task={work}
      status={<Pill {...OUTCOMES[outcomeOf(work, today)]} />}
      details={dayLabel}
    />
  );
}

interface WorkBehindProps {
  work: ChildWork[];
  /** What each group of rows is headed with: its day unless told otherwise. */
  groupBy?: 'date' | 'childId' | null;
  /** Closes the sheet, which would otherwise cover the screen that a row opens. */
  onLeave: () => void;
}

/** The tasks behind a figure. Those that can still change can be decided here. */
export function WorkBehind({ work, groupBy = 'date', onLeave }: WorkBehindProps) {
  const family = useFamily((view) => view);
  const instances = new Map(family.instances.map((one) => [keyOf(one), one]));
  const groupOf = (one: ChildWork) => (groupBy ? one[groupBy] : '');
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onLeave), [navigation, onLeave]);

  return [...new Set(work.map(groupOf))].map((group) => (
    <View key={group} className="gap-2">
      {groupBy && (
        <Text variant="label" tone="muted">
          {groupBy === 'date' ? formatDate(group, 'EEEE d MMMM') : memberName(family, group)}
        </Text>
      )}
      <ListCard>
        {work
          .filter((one) => groupOf(one) === group)
          .map((one) => {
            const instance = instances.get(keyOf(one));
            const dayLabel = groupBy === 'childId' ? formatDate(one.date) : undefined;
            const row = { today: family.today, dayLabel };
            return instance ? (
              <CurrentWorkRow key={keyOf(one)} instance={instance} {...row} />
            ) : (
              <PastWorkRow key={keyOf(one)} work={one} {...row} />
            );
          })}
      </ListCard>
    </View>
  ));
}
