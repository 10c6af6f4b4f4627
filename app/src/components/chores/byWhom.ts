import { memberName, type Snapshot, type TaskInstance } from '@chores/core';

/** "by you" or "by Alex". */
export const byWhom = (family: Snapshot, memberId: string | null): string =>
  `by ${memberId === family.me.id ? 'you' : memberName(family, memberId)}`;

const EXCUSES = {
  day_off: 'day off',
  expired: 'no subscription',
  zone_change: 'time zone changed',
};

/** What follows an instance's status: who decided it, or why nobody had to. */
export function decidedHow(family: Snapshot, instance: TaskInstance): string | null {
  const { status, approvedBy, excusedFor, excusedBy, attempts } = instance;
  const latest = attempts.at(-1);
  if (status === 'approved') return approvedBy ? byWhom(family, approvedBy) : 'automatically';
  if (excusedFor === 'caregiver') return byWhom(family, excusedBy);
  if (excusedFor) return `(${EXCUSES[excusedFor]})`;
  return status === 'open' && latest?.outcome === 'rejected'
    ? byWhom(family, latest.decidedBy)
    : null;
}
