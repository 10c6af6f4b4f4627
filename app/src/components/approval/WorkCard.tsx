import type { Attempt, Child, TaskInstance } from '@chores/core';
import { View } from 'react-native';
import { Avatar, Card, CategoryIcon, Divider, PointsPill, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { useFamilyMoment, useZoneLabel } from '@/hooks/useFamilyTime';
import { formatDay, formatTime } from '@/utils/dates';
import { AttemptFlags } from './AttemptFlags';

interface WorkCardProps {
  instance: TaskInstance;
  attempt: Attempt;
  child: Child;
}

/** What a child handed in: the task, their note, and when they ticked it in the family's time. */
export function WorkCard({ instance, attempt, child }: WorkCardProps) {
  const today = useFamily((family) => family.today);
  const done = useFamilyMoment(attempt.doneAt);
  const zone = useZoneLabel(attempt.doneAt);
  const due = [formatDay(instance.date, today), instance.dueTime && formatTime(instance.dueTime)];

  return (
    <Card className="gap-4">
      <View className="items-center gap-1.5">
        <CategoryIcon category={instance.category} size={64} />
        <Text variant="title" level={2} center className="max-w-full">
          {instance.title}
        </Text>
        <Text variant="caption">Due: {due.filter(Boolean).join(', ')}</Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <PointsPill points={instance.points} />
          <AttemptFlags attempt={attempt} />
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
      <Divider />
      <View className="flex-row items-center gap-3">
        <Avatar name={child.name} color={child.color} />
        <View className="flex-1">
          <Text variant="strong">{`Marked done ${attempt.by === 'child' ? 'by' : 'for'} ${child.name}`}</Text>
          <Text variant="caption">{zone ? `${done} (${zone})` : done}</Text>
          {attempt.sentLate && (
            <Text variant="caption">Ticked offline, and arrived after the day had ended.</Text>
          )}
        </View>
      </View>
    </Card>
  );
}
