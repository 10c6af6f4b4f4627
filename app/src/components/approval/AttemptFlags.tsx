import type { Attempt } from '@chores/core';
import { Pill } from '@/components/common';

/** What is unusual about a tick, as pills for a wrapping row. */
export function AttemptFlags({ attempt }: { attempt: Attempt }) {
  return [
    attempt.late && 'Late',
    attempt.sentLate && 'Sent late',
    attempt.early && 'Done early',
    attempt.number > 1 && `Attempt ${attempt.number}`,
  ].map((flag) => flag && <Pill key={flag} label={flag} tone="routine" />);
}
