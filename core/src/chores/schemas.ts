import { z } from 'zod';
import {
  day,
  id,
  instant,
  instantInput,
  line,
  optionalNote,
  pageQuery,
  requiredText,
  time,
  weekday,
  wholeNumber,
} from '../common/fields';
import { LIMITS } from '../common/limits';
import { patchOf } from '../common/patch';
import { errorDetails } from '../common/refusal';

export const category = z.enum(
  ['chore', 'learning', 'routine'],
  'The category must be chore, learning or routine.',
);
export type Category = z.infer<typeof category>;

const unique = <Item>(items: Item[]) => [...new Set(items)];

/** What a caregiver sets on a task. */
export const taskFields = z.object({
  title: line('The title', LIMITS.taskTitle),
  category,
  points: wholeNumber('Points', 1, LIMITS.taskPoints),
  type: z.enum(['once', 'recurring'], 'The type must be once or recurring.'),
  childIds: z
    .array(id, 'Choose at least one child.')
    .min(1, 'Choose at least one child.')
    .max(LIMITS.childrenPerFamily, `Choose at most ${LIMITS.childrenPerFamily} children.`)
    .overwrite(unique),
  dueDate: day.nullable(),
  weekdays: z.array(weekday).overwrite((days) => unique(days).sort()),
  dueTime: time.nullable(),
  reminderTime: time.nullable(),
  needsApproval: z.boolean(),
  takeTurns: z.boolean(),
  active: z.boolean().describe('False while paused.'),
});
export type TaskFields = z.infer<typeof taskFields>;

const { shape } = taskFields;
/** Reports a missing schedule together with the other fields' problems, not after them. */
const onAnyObject = ({ value }: { value: unknown }) => typeof value === 'object' && value !== null;

export const taskInput = taskFields
  .extend({
    id: id.optional(),
    dueDate: shape.dueDate.default(null),
    weekdays: shape.weekdays.default([]),
    dueTime: shape.dueTime.default(null),
    reminderTime: shape.reminderTime.default(null),
    needsApproval: shape.needsApproval.default(true),
    takeTurns: shape.takeTurns.default(false),
    active: shape.active.default(true),
  })
  .refine((task) => task.type !== 'once' || task.dueDate !== null, {
    path: ['dueDate'],
    error: 'Choose a due date.',
    when: onAnyObject,
  })
  .refine((task) => task.type !== 'recurring' || task.weekdays?.length > 0, {
    path: ['weekdays'],
    error: 'Choose at least one weekday.',
    when: onAnyObject,
  });
export type TaskInput = z.infer<typeof taskInput>;

export const taskPatch = patchOf(shape);
export type TaskPatch = z.infer<typeof taskPatch>;

export const dayOff = z.object({ childId: id, date: day });
export type DayOff = z.infer<typeof dayOff>;

export const task = taskFields.extend({
  id,
  familyId: id,
  childIds: z.array(id),
  nextChildId: id.nullable().describe('Whose turn is next, with `takeTurns`.'),
  passedOver: z.array(dayOff).default([]).describe('Recent turns that passed on for a day off.'),
  doneBy: z.array(id).default([]).describe('The children who have ticked it as a one-time task.'),
  createdBy: id,
  createdAt: instant,
  editedBy: id.nullable(),
  editedAt: instant.nullable(),
});
export type Task = z.infer<typeof task>;

/** A task as it stood until an edit. */
export type EarlierTask = TaskFields & { until: string };

/** Only the server keeps deleted tasks, and the recent past of each. */
export type StoredTask = Task & { archived?: boolean; earlier?: EarlierTask[] };

export const attempt = z.object({
  number: z.int(),
  by: z.enum(['child', 'caregiver']),
  doneAt: instant,
  note: z.string().nullable(),
  late: z.boolean().describe('Ticked after the due time.'),
  sentLate: z.boolean().describe('Ticked offline, and arrived after the day had ended.'),
  early: z.boolean().describe('Ticked before the due date.'),
  outcome: z.enum(['waiting', 'approved', 'rejected', 'undone']),
  decidedBy: id.nullable().describe('Null on an approved attempt that needed no approval.'),
  decidedAt: instant.nullable(),
  comment: z.string().nullable().describe('The praise, or the reason for a rejection.'),
});
export type Attempt = z.infer<typeof attempt>;

export const instanceStatus = z.enum(['open', 'done_pending', 'approved', 'missed', 'excused']);
export type InstanceStatus = z.infer<typeof instanceStatus>;

export const excuseCause = z.enum([
  'caregiver',
  'day_off',
  'expired',
  'zone_change',
  'not_due',
  'planned_late',
  'outage',
]);
export type ExcuseCause = z.infer<typeof excuseCause>;

export const taskInstance = z.object({
  id,
  taskId: id,
  childId: id,
  date: day,
  status: instanceStatus,
  title: z.string(),
  category,
  points: z.int(),
  dueTime: time.nullable(),
  reminderTime: time.nullable(),
  needsApproval: z.boolean(),
  oneTime: z.boolean(),
  openUntil: day.describe('The last day to tick it: its date, or the day it was sent back.'),
  doneAt: instant.nullable(),
  approvedBy: id.nullable(),
  rejectReason: z.string().nullable(),
  excusedFor: excuseCause.nullable(),
  excusedBy: id.nullable(),
  excusedAt: instant.nullable().default(null),
  decisionId: id.nullable().describe('Names the approval or excuse that an undo would reverse.'),
  attempts: z.array(attempt),
});
export type TaskInstance = z.infer<typeof taskInstance>;

export const pastTasksQuery = pageQuery.extend({ childId: id.optional() });
export type PastTasksQuery = z.infer<typeof pastTasksQuery>;

export const pastTask = task.extend({
  instances: z.array(taskInstance).describe('From every date that it was due on.'),
});
export type PastTask = z.infer<typeof pastTask>;

const attemptNumber = wholeNumber('The attempt', 1, 1_000_000).optional();

export const tickInput = z.object({ note: optionalNote, doneAt: instantInput.optional() });
export const approveInput = z.object({ attempt: attemptNumber, note: optionalNote });
export const rejectInput = z.object({
  attempt: attemptNumber,
  reason: requiredText('The reason', LIMITS.note),
});
export const undoInput = z.object({ decisionId: id.optional() });
export type TickInput = z.infer<typeof tickInput>;

export const approveManyInput = z.object({
  items: z
    .array(z.object({ id, attempt: attemptNumber }))
    .min(1, 'Choose something to approve.')
    .max(LIMITS.batchItems, `Approve at most ${LIMITS.batchItems} tasks at a time.`),
});
export const approveManyAnswer = z.object({
  approved: z.array(taskInstance),
  lost: z.array(z.object({ id, error: errorDetails })).describe('Decided by somebody else first.'),
});
export type ApproveManyAnswer = z.infer<typeof approveManyAnswer>;

export const dayRange = z.object({ from: day, to: day }).refine(({ from, to }) => from <= to, {
  path: ['to'],
  error: 'The last day cannot be before the first.',
});
export type DayRange = z.infer<typeof dayRange>;
