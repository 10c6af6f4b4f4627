import { type Attempt, type Child, type TaskInstance, wallClock } from '@chores/core';
import { View } from 'react-native';
import { Avatar, Card, CategoryIcon, Divider, Pill, PointsPill, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { formatDay, formatTime } from '@/utils/dates';

interface WorkCardProps {
  instance: TaskInstance;
  attempt: Attempt;
  child: Child;
}

/** What a child handed in: the task, their note, and when they ticked it in the family's time. */
export function WorkCard({ instance, attempt, child }: WorkCardProps) {
  const today = useFamily((family) => family.today);
  const done = useFamily(({ offsets }) => wallClock(offsets, attempt.doneAt));
  const due = [formatDay(instance.date, today), instance.dueTime && formatTime(instance.dueTime)];
  const earlierReason = instance.attempts[attempt.number - 2]?.comment;
  const flags = [
    attempt.late && 'Late',
    attempt.sentLate && 'Sent late',
    attempt.early && 'Done early',
    attempt.number > 1 && `Attempt ${attempt.number}`,
  ].filter((flag) => flag !== false);

  return (
    <Card className="gap-4">
      <View className="items-center gap-2 pt-2">
        <CategoryIcon category={instance.category} size={72} />
        <Text variant="title" level={2} center className="max-w-full">
          {instance.title}
        </Text>
        <Text variant="caption">Due: {due.filter(Boolean).join(', ')}</Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <PointsPill points={instance.points} />
          {flags.map((flag) => (
            <Pill key={flag} label={flag} tone="routine" />
          ))}
        </View>
      </View>
      {attempt.note ? (
        <Card tone="info" className="gap-1">
          <Text variant="label" tone="info">
            {child.name}’s note
          </Text>
          <Text>{attempt.note}</Text>
        </Card>
      ) : null}
      {earlierReason ? <Text variant="caption">Sent back before: {earlierReason}</Text> : null}
      <Divider />
      <View className="flex-row items-center gap-3">
        <Avatar name={child.name} color={child.color} />
        <View className="flex-1">
          <Text variant="strong">{child.name}</Text>
          <Text variant="caption">
            Marked done: {formatDay(done.day, today)}, {formatTime(done.time)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
