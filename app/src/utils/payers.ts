import { bestStatus, memberName, pays, type Snapshot } from '@chores/core';

/** "Sam and you pay for it." Empty where nobody does. */
export function whoPays({ caregivers, me }: Snapshot): string {
  const payers = caregivers.filter(pays);
  const others = payers.filter(({ id }) => id !== me.id).map(({ displayName }) => displayName);
  if (payers.length === 0) return '';
  const names = payers.length > others.length ? ['You', ...others] : others;
  const verb = payers.length === 1 && others.length === 1 ? 'pays' : 'pay';
  return `${names.join(' and ')} ${verb} for it.`;
}

export const iPay = ({ caregivers, me }: Snapshot): boolean =>
  caregivers.some((one) => one.id === me.id && pays(one));

/** What the family loses with a caregiver, to open a question about their going. Often empty. */
export function payerWarning(view: Snapshot, leaverId: string, now: string): string {
  const { caregivers, family, me } = view;
  const staying = caregivers.filter(({ id }) => id !== leaverId);
  if (staying.length === 0 || staying.some(pays) || !caregivers.some(pays)) return '';
  const who = leaverId === me.id ? 'You pay' : `${memberName(view, leaverId)} pays`;
  const when =
    bestStatus(family.trialEndsAt, staying, now) === 'trial'
      ? 'when the free trial ends'
      : 'at once';
  const owner = family.ownerId === me.id ? 'You' : memberName(view, family.ownerId);
  return `${who} for the subscription. Without it the family locks ${when}: location and SOS go off, and the rest is read-only. ${owner} can subscribe first, in Settings.\n\n`;
}
