import { LIMITS } from '../common/limits';
import type { Moment } from '../common/moment';
import { applyPatch } from '../common/patch';
import { assertRoom, parseInput, refused } from '../common/refusal';
import { quoted } from '../common/text';
import { type Lesson, type LessonInput, lessonInput, type LessonPatch } from './schemas';

/** One child's lessons on a weekday, earliest first. */
export const lessonsOn = (lessons: readonly Lesson[], childId: string, weekday: number): Lesson[] =>
  lessons
    .filter((one) => one.childId === childId && one.weekday === weekday)
    .sort((a, b) => (a.start < b.start ? -1 : 1));

/** Lessons that only touch do not overlap. */
function placed(lesson: Lesson, others: readonly Lesson[]): Lesson {
  const hit = lessonsOn(others, lesson.childId, lesson.weekday).find(
    ({ start, end }) => start < lesson.end && lesson.start < end,
  );
  if (!hit) return lesson;
  const message = `This overlaps ${quoted(hit.subject)}.`;
  throw refused('lesson_overlap', message, hit.start <= lesson.start ? 'start' : 'end');
}

/** `lessons` holds at least the child's own. */
export function newLesson(input: LessonInput, lessons: readonly Lesson[], moment: Moment): Lesson {
  const own = lessons.filter(({ childId }) => childId === input.childId);
  assertRoom(own.length, LIMITS.lessonsPerChild, 'lessons for a child');
  return placed({ ...input, id: input.id ?? moment.id }, own);
}

export function editedLesson(
  lesson: Lesson,
  patch: LessonPatch,
  lessons: readonly Lesson[],
): Lesson {
  const edited = applyPatch(lesson, patch);
  parseInput(lessonInput, edited);
  return placed(
    edited,
    lessons.filter(({ id }) => id !== lesson.id),
  );
}
