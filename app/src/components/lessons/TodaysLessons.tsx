import { lessonsOn, weekdayOf } from '@chores/core';
import { IconCircle, ListCard, ListRow, Section } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { colorOf, hoursOf } from './look';

/** The child's own lessons, on days that have any. */
export function TodaysLessons() {
  const lessons = useFamily(({ lessons, me, today }) =>
    lessonsOn(lessons, me.id, weekdayOf(today)),
  );
  if (lessons.length === 0) return null;
  return (
    <Section title="Today’s lessons">
      <ListCard>
        {lessons.map((lesson) => (
          <ListRow
            key={lesson.id}
            testID="lesson"
            title={lesson.subject}
            subtitle={hoursOf(lesson)}
            leading={<IconCircle icon="school" color={colorOf(lesson)} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
