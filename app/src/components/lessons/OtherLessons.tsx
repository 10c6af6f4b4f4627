import { lessonsOn } from '@chores/core';
import { View } from 'react-native';
import { Card, Text } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { hoursOf } from './look';

interface OtherLessonsProps {
  childId: string;
  weekday: number;
  /** The lesson being edited. */
  except?: string;
}

/** The times that are taken, so that a parent can see where a lesson fits. */
export function OtherLessons({ childId, weekday, except }: OtherLessonsProps) {
  const others = useFamily(({ lessons }) =>
    lessonsOn(lessons, childId, weekday).filter(({ id }) => id !== except),
  );
  if (others.length === 0) return null;
  return (
    <Card testID="other-lessons" className="gap-2">
      <Text variant="label" tone="muted">
        Also on this day
      </Text>
      {others.map((lesson) => (
        <View key={lesson.id} className="flex-row items-center gap-3">
          <Text variant="label" className="min-w-0 flex-1">
            {lesson.subject}
          </Text>
          <Text variant="caption">{hoursOf(lesson)}</Text>
        </View>
      ))}
    </Card>
  );
}
