import { type Attempt, quoted, type TaskInstance } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, CategoryIcon, ListRow, Pill, SwipeRow, Text } from '@/components/common';
import { approveWork } from '@/hooks/useDecisions';
import { useUnlessLocked } from '@/hooks/useLockable';

/** What is unusual about a tick, as pills for a wrapping row. */
export function AttemptFlags({ attempt }: { attempt: Attempt }) {
  return [
    attempt.late && 'Late',
    attempt.sentLate && 'Sent late',
    attempt.early && 'Done early',
    attempt.number > 1 && `Attempt ${attempt.number}`,
  ].map((flag) => flag && <Pill key={flag} label={flag} tone="routine" />);
}

interface WaitingRowProps {
  instance: TaskInstance;
  name: string;
  /** The child's colour, for an avatar where the list does not already say whose work it is. */
  color?: string;
  caption: string;
}

/** Work that waits, with enough on show to approve it in one tap or swipe. */
export const WaitingRow = memo(function WaitingRow(props: WaitingRowProps) {
  const { instance, name, color, caption } = props;
  const navigation = useNavigation();
  const attempt = instance.attempts.at(-1);
  const approve = useUnlessLocked(() => approveWork(instance));
  const review = () => navigation.navigate('Approve', { instanceId: instance.id });
  const subject = `${instance.title} for ${name}`;
  return (
    <SwipeRow left={{ label: 'Approve', icon: 'checkmark', onPress: approve }}>
      <ListRow
        testID="waiting-row"
        title={instance.title}
        subtitle={
          <>
            <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
              <Text variant="caption" numberOfLines={2} className="shrink">
                {caption}
              </Text>
              {attempt && <AttemptFlags attempt={attempt} />}
            </View>
            {attempt?.note ? (
              <Text variant="caption" tone="info" numberOfLines={1}>
                {quoted(attempt.note)}
              </Text>
            ) : null}
          </>
        }
        leading={
          color ? (
            <Avatar name={name} color={color} />
          ) : (
            <CategoryIcon category={instance.category} />
          )
        }
        aria-label={`Review ${subject}`}
        onPress={review}
        action={
          <Pill label="Approve" edits solid aria-label={`Approve ${subject}`} onPress={approve} />
        }
      />
    </SwipeRow>
  );
});
