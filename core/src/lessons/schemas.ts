import { z } from 'zod';
import { id, line, time, weekday } from '../common/fields';
import { LIMITS } from '../common/limits';
import { patchOf } from '../common/patch';

const lessonFields = {
  weekday,
  subject: line('The subject', LIMITS.lessonSubject),
  start: time,
  end: time,
};

export const lesson = z.object({ id, childId: id, ...lessonFields, subject: z.string() });
export type Lesson = z.infer<typeof lesson>;

export const lessonInput = z
  .object({ id: id.optional(), childId: id, ...lessonFields })
  .refine(({ start, end }) => start < end, {
    path: ['end'],
    error: 'The end must be after the start.',
  });
export type LessonInput = z.infer<typeof lessonInput>;

export const lessonPatch = patchOf(lessonFields);
