import { LIMITS } from '../common/limits';
import type { ActorMoment, Moment } from '../common/moment';
import { conflict, found, Refusal, refused } from '../common/refusal';
import { DAY_MS, laterOf, plusMs } from '../time/dates';
import { whenInWords } from '../time/wallClock';
import type {
  ApproveInput,
  ApproveManyAnswer,
  ApproveManyInput,
  Attempt,
  ExcuseCause,
  RejectInput,
  TaskInstance,
  UndoInput,
} from './schemas';

const withLatest = ({ attempts }: TaskInstance, change: Partial<Attempt>): Attempt[] =>
  attempts.map((one) => (one.number === attempts.length ? { ...one, ...change } : one));

const OUTCOMES = {
  approved: 'approved',
  rejected: 'sent back',
  undone: 'undone',
  waiting: 'ticked',
};

/** Says who decided an attempt first, and when. */
function alreadyDecided(judged: Attempt, moment: Moment): Refusal {
  const { decidedBy, decidedAt, outcome } = judged;
  const who = decidedBy ? ` by ${moment.nameOf(decidedBy)}` : '';
  const when = decidedAt ? ` ${whenInWords(moment.offsets, decidedAt, moment.today)}` : '';
  return conflict(
    outcome === 'approved' ? 'already_approved' : 'already_decided',
    `Already ${OUTCOMES[outcome]}${who}${when}.`,
    { decidedBy, decidedAt },
  );
}

export function assertUnclaimed({ status, attempts }: TaskInstance, moment: Moment): void {
  const latest = attempts.at(-1);
  if (status === 'approved' && latest) throw alreadyDecided(latest, moment);
  if (status === 'done_pending') {
    throw conflict('already_done', 'This is already ticked and waiting for approval.');
  }
}

/** A decision names the attempt it judges, so it can never hit a redo that it has not seen. */
function assertWaiting(instance: TaskInstance, number: number | undefined, moment: Moment): void {
  const judged = instance.attempts[(number ?? instance.attempts.length) - 1];
  if (!judged) throw refused('not_waiting', 'This has not been ticked yet.');
  if (judged.outcome !== 'waiting') throw alreadyDecided(judged, moment);
}

export function withApproval(
  waiting: TaskInstance,
  decidedBy: string | null,
  praise: string | null | undefined,
  moment: Moment,
): TaskInstance {
  return {
    ...waiting,
    status: 'approved',
    approvedBy: decidedBy,
    decisionId: moment.id,
    attempts: withLatest(waiting, {
      outcome: 'approved',
      decidedBy,
      decidedAt: moment.now,
      comment: praise || null,
    }),
  };
}

export function approve(
  instance: TaskInstance,
  input: ApproveInput,
  moment: ActorMoment,
): TaskInstance {
  assertWaiting(instance, input.attempt, moment);
  return withApproval(instance, moment.actor.id, input.note, moment);
}

/** Approves what it can, and says why it could not approve the rest. */
export function approveMany(
  instances: readonly TaskInstance[],
  { items }: ApproveManyInput,
  moment: ActorMoment,
): ApproveManyAnswer {
  const answer: ApproveManyAnswer = { approved: [], lost: [] };
  for (const [id, item] of new Map(items.map((one) => [one.id, one]))) {
    try {
      const instance = instances.find((one) => one.id === id);
      answer.approved.push(approve(found(instance, 'task'), item, moment));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      answer.lost.push({ id, error: error.details });
    }
  }
  return answer;
}

export function reject(
  instance: TaskInstance,
  { attempt, reason }: RejectInput,
  moment: ActorMoment,
): TaskInstance {
  assertWaiting(instance, attempt, moment);
  return {
    ...instance,
    status: 'open',
    openUntil: laterOf(instance.openUntil, moment.today),
    doneAt: null,
    rejectReason: reason,
    attempts: withLatest(instance, {
      outcome: 'rejected',
      decidedBy: moment.actor.id,
      decidedAt: moment.now,
      comment: reason,
    }),
  };
}

export const isNotDone = ({ status }: TaskInstance): boolean =>
  status === 'open' || status === 'missed';

export function excuse(
  instance: TaskInstance,
  moment: Moment,
  cause: ExcuseCause = 'caregiver',
): TaskInstance {
  assertUnclaimed(instance, moment);
  if (instance.status === 'excused') throw conflict('already_decided', 'Already excused.');
  return {
    ...instance,
    status: 'excused',
    excusedFor: cause,
    excusedBy: moment.actor?.id ?? null,
    decisionId: moment.id,
  };
}

/** Back to work that is still to do, or missed if its day has ended. */
export const reopened = (instance: TaskInstance, { today }: Moment): TaskInstance => ({
  ...instance,
  status: instance.openUntil < today ? 'missed' : 'open',
  doneAt: null,
  approvedBy: null,
  excusedFor: null,
  excusedBy: null,
  decisionId: null,
});

export function canUndo(instance: TaskInstance, now: string): boolean {
  if (instance.status !== 'approved') return instance.status === 'excused';
  const approvedAt = instance.attempts.at(-1)?.decidedAt ?? now;
  return now <= plusMs(approvedAt, LIMITS.daysBack * DAY_MS);
}

/** Reverses an approval or an excuse. The ledger decides whether the points are still there. */
export function undo(
  instance: TaskInstance,
  { decisionId }: UndoInput,
  moment: ActorMoment,
): TaskInstance {
  if (decisionId && decisionId !== instance.decisionId) {
    throw conflict('already_decided', 'Somebody else changed this first, so nothing was undone.');
  }
  if (instance.decisionId === null) throw refused('nothing_to_undo', 'There is nothing to undo.');
  if (!canUndo(instance, moment.now)) {
    throw refused('too_old', `An approval can be undone for ${LIMITS.daysBack} days.`);
  }
  if (instance.status === 'excused') return reopened(instance, moment);
  if (instance.attempts.at(-1)?.by === 'caregiver') {
    const undone = {
      outcome: 'undone',
      decidedBy: moment.actor.id,
      decidedAt: moment.now,
    } as const;
    return { ...reopened(instance, moment), attempts: withLatest(instance, undone) };
  }
  return {
    ...instance,
    status: 'done_pending',
    approvedBy: null,
    decisionId: null,
    attempts: withLatest(instance, {
      outcome: 'waiting',
      decidedBy: null,
      decidedAt: null,
      comment: null,
    }),
  };
}
