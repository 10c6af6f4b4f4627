import { randomUUID } from 'node:crypto';
import { turnDay } from '../api/chores/turnDay';
import { announceReport } from '../api/report/announce';
import { endTrial, warnOfTrialEnd } from '../api/subscription/trial';
import type { FamilyRow } from '../db/schema';
import type { Change } from './change';
import type { Duty } from './duty';
import { settle } from './settle';

const DUTIES: Duty[] = [turnDay, announceReport, warnOfTrialEnd, endTrial];

export function nextDuty(family: Omit<FamilyRow, 'nextWorkAt'>): { duty: Duty; at: string } {
  return DUTIES.flatMap((duty) => {
    const at = duty.dueAt(family);
    return at === null ? [] : [{ duty, at }];
  }).reduce((first, other) => (other.at < first.at ? other : first));
}

/**
 * Does every duty that is due, in order and each as of its own time, so a family ends up the same
 * whether the server ran all week or was down for it.
 */
export async function catchUp(change: Change): Promise<void> {
  if (!change.familyChanged && change.family.nextWorkAt > change.now) return;
  const { id, now, actor } = change;
  let next = nextDuty(change.family);
  while (next.at <= now) {
    await settle(change);
    Object.assign(change, { id: randomUUID(), now: next.at, actor: null });
    await next.duty.run(change);
    next = nextDuty(change.family);
  }
  change.updateFamily({ nextWorkAt: next.at });
  await settle(change);
  Object.assign(change, { id, now, actor });
}
