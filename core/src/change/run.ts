import { turnDay } from '../chores/days';
import { derivedId } from '../common/ids';
import type { Actor } from '../common/rights';
import { announceReport } from '../report/announce';
import { endTrial, warnOfTrialEnd } from '../subscription/status';
import type { AnyCommand, Duty } from './command';
import type { Dated } from './draft';
import { type ActorMoment, type Moment, momentOf } from './moment';

export const DUTIES = { turnDay, announceReport, warnOfTrialEnd, endTrial };

/**
 * What time will do next. Duties run in order and each as of its own time, so a family ends up the
 * same whether the server ran all week or was down for it, and the same on a device that is offline.
 */
export function nextDuty(family: Dated): { name: string; duty: Duty; at: string } {
  return Object.entries(DUTIES)
    .flatMap(([name, duty]) => {
      const at = duty.dueAt(family);
      return at === null ? [] : [{ name, duty, at }];
    })
    .reduce((first, other) => (other.at < first.at ? other : first));
}

export const dutyMoment = (
  { details }: Dated,
  { name, at }: { name: string; at: string },
  clock: string,
): Moment => ({
  id: derivedId('duty', details.id, name, at),
  actor: null,
  now: at,
  day: details.today,
  arrivedAt: clock,
  claimedAt: at,
});

export const commandMoment = (
  { details, offsets }: Dated,
  command: Pick<AnyCommand, 'madeAt'>,
  input: unknown,
  sent: { id: string; actor: Actor; clock: string; madeAt?: string },
): ActorMoment =>
  momentOf(details, offsets, {
    ...sent,
    madeAt: command.madeAt?.(input, sent.actor) ?? sent.madeAt,
  });
