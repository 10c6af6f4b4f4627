import { COUNTED_AS, type TaskFields, type TaskInstance } from '@chores/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  CategoryIcon,
  ListRow,
  type ListRowProps,
  Pill,
  type PillProps,
  PointsPill,
  Text,
} from '@/components/common';
import { STATUS_LOOKS } from '@/constants/looks';
import { useIsNarrow } from '@/hooks/useLayout';
import { isSentBack } from '@/utils/work';

interface TaskLayoutProps extends Pick<ListRowProps, 'action' | 'onPress' | 'testID'> {
  task: Pick<TaskFields, 'title' | 'category' | 'points'>;
  status?: ReactNode;
  /** Follows the points and the status, on their line. */
  details?: string;
  pendingMark?: ReactNode;
  /** A line of its own. */
  footnote?: string | null;
}

/** How every list draws a task, whether it is an idea, a schedule or one day's work. */
export function TaskLayout({
  task,
  status,
  details,
  pendingMark,
  footnote,
  ...row
}: TaskLayoutProps) {
  const narrow = useIsNarrow();
  return (
    <ListRow
      {...row}
      chevron={narrow ? false : undefined}
      title={task.title}
      mark={pendingMark}
      leading={<CategoryIcon category={task.category} />}
      subtitle={
        <>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            <PointsPill points={task.points} />
            {status}
            {details ? (
              <Text variant="caption" className="shrink">
                {details}
              </Text>
            ) : null}
          </View>
          {footnote ? <Text variant="caption">{footnote}</Text> : null}
        </>
      }
    />
  );
}

const SENT_BACK: PillProps = { label: 'Sent back', tone: 'routine', icon: 'arrow-undo' };

export function StatusPill({ instance }: { instance: TaskInstance }) {
  return (
    <Pill {...(isSentBack(instance) ? SENT_BACK : STATUS_LOOKS[COUNTED_AS[instance.status]])} />
  );
}
