import { passTime } from '../sync/predict';
import type { Snapshot } from '../sync/snapshot';
import { plusDays } from '../time/dates';
import { instantAt } from '../time/wallClock';
import { reminderAt, reminderFor } from './rules';
import type { Push } from './schemas';

/** iOS keeps 64 scheduled notifications. */
const MOST_REMINDERS = 60;
const DAYS_AHEAD = 14;

/** The reminders still to come if nothing more is ticked, the soonest first. */
export function comingReminders(view: Snapshot, now: string): { push: Push; at: string }[] {
  const { offsets, family } = view;
  const reminders: { push: Push; at: string }[] = [];
  // This runs after every tick, so it looks ahead with only the tasks that can remind.
  const tasks = view.tasks.filter(({ reminderTime }) => reminderTime !== null);
  const taskIds = new Set(tasks.map(({ id }) => id));
  let day: Snapshot = {
    ...view,
    tasks,
    instances: view.instances.filter(({ taskId }) => taskIds.has(taskId)),
  };
  for (let ahead = 0; ahead <= DAYS_AHEAD && reminders.length < MOST_REMINDERS; ahead++) {
    day = passTime(day, instantAt(offsets, plusDays(view.today, ahead)));
    for (const instance of day.instances) {
      const at = instance.date === day.today && reminderAt(instance, offsets);
      const locked = at && family.subStatus === 'trial' && at >= family.trialEndsAt;
      if (at && at > now && !locked) reminders.push({ push: reminderFor(instance), at });
    }
  }
  return reminders.sort((a, b) => a.at.localeCompare(b.at)).slice(0, MOST_REMINDERS);
}
