import {
  closeDay,
  daysFrom,
  derivedId,
  excuseOnExpiry,
  instantAt,
  laterOf,
  memberName,
  type Moment,
  plusDays,
  type Snapshot,
  todayAt,
} from '@chores/core';
import { produce } from 'immer';
import { applyInstanceChanges, replan } from './instances';
import { updateProgress } from './points';
import { plain } from './records';

/** A device whose clock is behind the family's day acts at the start of that day. */
export const notBeforeToday = (view: Snapshot, at: string): string =>
  laterOf(at, instantAt(view.offsets, view.today));

export const momentIn = (view: Snapshot, id: string, at: string): Moment => ({
  id,
  now: notBeforeToday(view, at),
  today: view.today,
  offsets: view.offsets,
  actor: null,
  nameOf: (memberId) => memberName(view, memberId),
});

/** Bounds the work when a clock is set years ahead. Days that are skipped would all be missed. */
const MOST_DAYS_OPENED = 35;

function openDay(view: Snapshot, today: string): Snapshot {
  const moment = momentIn({ ...view, today }, derivedId('day', today), '');
  return produce(view, (draft) => {
    draft.today = today;
    applyInstanceChanges(draft, closeDay(view.instances, moment), moment);
    if (view.family.subStatus !== 'expired') replan(draft, view.tasks, moment);
    // Work that was approved early joins the streak when its date comes.
    for (const { id } of view.children) updateProgress(draft, id, moment);
  });
}

function openDaysUntil(view: Snapshot, at: string): Snapshot {
  const today = todayAt(view.offsets, at, view.today);
  if (today === view.today) return view;
  const first = laterOf(plusDays(view.today, 1), plusDays(today, -MOST_DAYS_OPENED));
  return daysFrom(first, today).reduce(openDay, view);
}

const trialHasEnded = ({ family }: Snapshot, at: string) =>
  family.subStatus === 'trial' && at >= family.trialEndsAt;

export const isOutOfDate = (view: Snapshot, at: string): boolean =>
  trialHasEnded(view, at) || todayAt(view.offsets, at, view.today) !== view.today;

/** What the server will have done by `at` with nobody's help: midnights and the trial's end. */
export function passTime(view: Snapshot, at: string): Snapshot {
  if (!trialHasEnded(view, at)) return openDaysUntil(view, at);
  const { trialEndsAt } = view.family;
  const lastView = openDaysUntil(view, trialEndsAt);
  const moment = momentIn(lastView, derivedId('expiry', trialEndsAt), trialEndsAt);
  const locked = produce(lastView, (draft) => {
    draft.family.subStatus = 'expired';
    applyInstanceChanges(draft, excuseOnExpiry(plain(draft.instances), moment), moment);
  });
  return openDaysUntil(locked, at);
}
