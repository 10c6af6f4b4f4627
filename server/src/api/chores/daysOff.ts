import { type DayRange, daysOffIn, excuseDaysOff, plural, takeBackDaysOff } from '@chores/core';
import { daysOff } from '../../db/schema';
import type { Write } from '../../write/change';
import { recordActivity } from '../family/activity';
import { saveInstances } from './instances';
import { replan } from './planning';
import { currentInstances, deleteDaysOff } from './queries';

export async function giveDaysOff(write: Write, childId: string, range: DayRange): Promise<void> {
  const days = daysOffIn(write.child(childId).id, range, write);
  for (const day of days) write.batch.insertIfNew(daysOff, day);
  saveInstances(write, excuseDaysOff(await currentInstances(write, range.from), days, write));
  recordActivity(write, 'excused', `gave ${plural(days.length, 'day')} off`, [childId]);
}

export async function cancelDaysOff(write: Write, childId: string, range: DayRange): Promise<void> {
  const days = daysOffIn(write.child(childId).id, range, write);
  await deleteDaysOff(write.db, childId, range);
  const changes = takeBackDaysOff(await currentInstances(write, range.from), days, write);
  saveInstances(write, changes);
  recordActivity(write, 'excused', `took back ${plural(days.length, 'day')} off`, [childId]);
  await replan(
    write,
    changes.flatMap(({ after }) => after?.taskId ?? []),
  );
}
