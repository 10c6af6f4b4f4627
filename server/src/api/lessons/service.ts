import {
  editedLesson,
  found,
  type Lesson,
  type LessonInput,
  type LessonPatch,
  newLesson,
  quoted,
} from '@chores/core';
import { lessons } from '../../db/schema';
import type { Write } from '../../write/change';
import { recordActivity } from '../family/activity';
import { findLesson, lessonsOf } from './queries';

const record = (write: Write, verb: string, { subject, childId }: Lesson) =>
  recordActivity(write, 'lesson', `${verb} the lesson ${quoted(subject)}`, [childId]);

export async function createLesson(write: Write, input: LessonInput): Promise<Lesson> {
  const lesson = newLesson(input, await lessonsOf(write, write.child(input.childId).id), write);
  write.batch.insert(lessons, lesson);
  record(write, 'added', lesson);
  return lesson;
}

export async function updateLesson(write: Write, id: string, patch: LessonPatch): Promise<Lesson> {
  const before = found(await findLesson(write, id), 'lesson');
  const lesson = editedLesson(before, patch, await lessonsOf(write, before.childId));
  write.batch.upsert(lessons, lesson);
  record(write, 'edited', lesson);
  return lesson;
}

export async function deleteLesson(write: Write, id: string): Promise<void> {
  record(write, 'deleted', found(await findLesson(write, id), 'lesson'));
  write.batch.delete(lessons, id);
}
