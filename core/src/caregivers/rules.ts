import { refused } from '../common/refusal';
import { type Actor, assertMay } from '../common/rights';
import { comparable } from '../common/text';

/** The owner removes anybody else, and anybody else may leave. */
export function assertRemovable(caregiver: Actor, actor: Actor): void {
  if (caregiver.id !== actor.id) assertMay(actor, 'own', 'remove a caregiver');
  if (caregiver.role === 'owner') {
    throw refused(
      'owner_cannot_leave',
      'Make another caregiver the owner before you leave, or delete the family.',
    );
  }
}

/** Somebody alone in a family with no children loses nothing by joining another directly. */
export const isEmptyFamily = (members: { caregivers: unknown[]; children: unknown[] }): boolean =>
  members.caregivers.length === 1 && members.children.length === 0;

/** Hard to type back, and no part of what somebody means by a name. */
const DECORATION = /[^\p{L}\p{N}]/gu;

/** Accented letters that Unicode does not take apart. */
const STROKED: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss' };

/** Whether a name was typed to confirm a deletion. Case, spaces, accents and emoji are forgiven. */
export function confirmsName(typed: string, name: string): boolean {
  const bare = (text: string) =>
    comparable(text)
      .replace(DECORATION, '')
      .replace(/./gu, (letter) => STROKED[letter] ?? letter) || text.replace(/[\s\ufe0f]/gu, '');
  return bare(typed) === bare(name);
}
