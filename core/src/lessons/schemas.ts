import { z } from 'zod';
import { id, time, weekday } from '../common/fields';

export const lesson = z.object({
  id,
  childId: id,
  weekday,
  subject: z.string(),
  start: time,
  end: time,
});
export type Lesson = z.infer<typeof lesson>;
