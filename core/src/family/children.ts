import { LIMITS } from '../common/limits';
import type { Moment } from '../common/moment';
import { applyPatch } from '../common/patch';
import { assertRoom, type ErrorDetails, invalid } from '../common/refusal';
import type { Child, ChildInput, ChildPatch } from './schemas';

export const ageOf = ({ birthYear }: Pick<Child, 'birthYear'>, today: string): number =>
  Number(today.slice(0, 4)) - birthYear;

function born(child: Child, { today }: Moment): Child {
  if (ageOf(child, today) < 0) throw invalid({ birthYear: 'That year is still to come.' });
  return child;
}

export function newChild(
  input: ChildInput,
  family: { id: string; childCount: number },
  moment: Moment,
): Child {
  assertRoom(family.childCount, LIMITS.childrenPerFamily, 'children in a family');
  const child = {
    ...input,
    id: input.id ?? moment.id,
    familyId: family.id,
    pairedDeviceId: null,
    points: 0,
    streakDays: 0,
    lastFullDay: null,
    approvedCount: 0,
    locationClearedAt: null,
    createdAt: moment.now,
  };
  return born(child, moment);
}

export const editedChild = (child: Child, patch: ChildPatch, moment: Moment): Child =>
  born(applyPatch(child, patch), moment);

/** Takes the place of a stored answer that held a deleted child's data. */
export const ANSWER_ERASED: ErrorDetails = {
  code: 'answer_erased',
  message: 'This was already dealt with, and the child that it was about has since been deleted.',
};
