import { memberName, type ReportWork, type TaskInstance } from '@chores/core';
import { View } from 'react-native';
import { useInstanceActions } from '@/components/approval/useInstanceActions';
import { InstanceRow } from '@/components/chores/InstanceRow';
import { CategoryIcon, ListCard, ListRow, Pill, PointsPill, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { formatDate } from '@/utils/dates';
import { outcomeOf, OUTCOMES } from './wording';

export type ChildWork = ReportWork & { childId: string };

const keyOf = ({ taskId, childId, date }: ChildWork) => taskId + childId + date;

/** Work too old to change, of which the device holds only what the report says. */
function PastWorkRow({ work }: { work: ReportWork }) {
  return (
    <ListRow
      title={work.title}
      leading={<CategoryIcon category={work.category} />}
      subtitle={<Pill {...OUTCOMES[outcomeOf(work, work.date)]} />}
      trailing={<PointsPill points={work.points} />}
    />
  );
}

interface WorkListProps {
  work: ChildWork[];
  /** What each group of rows is headed with: its day unless told otherwise. */
  groupBy?: 'date' | 'childId' | null;
  /** Closes the sheet, which would otherwise cover the screen that a row opens. */
  onLeave: () => void;
}

/** The tasks behind a figure. Those that can still change can be decided here. */
export function WorkList({ work, groupBy = 'date', onLeave }: WorkListProps) {
  const family = useFamily((view) => view);
  const act = useInstanceActions();
  const instances = new Map(family.instances.map((one) => [keyOf(one), one]));
  const groupOf = (one: ChildWork) => (groupBy ? one[groupBy] : '');

  function open(instance: TaskInstance) {
    onLeave();
    act(instance);
  }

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
            return instance ? (
              <InstanceRow key={keyOf(one)} instance={instance} onPress={() => open(instance)} />
            ) : (
              <PastWorkRow key={keyOf(one)} work={one} />
            );
          })}
      </ListCard>
    </View>
  ));
}
