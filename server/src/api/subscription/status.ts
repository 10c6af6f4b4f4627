import { alertId, bestStatus, excuseDaysOff, excuseOnExpiry, reopenOnRenewal } from '@chores/core';
import type { Change } from '../../write/change';
import { deleteAlertsOfType } from '../alerts/queries';
import { raiseAlert } from '../alerts/raise';
import { saveInstances } from '../chores/instances';
import { planToday } from '../chores/planning';
import { currentInstances, daysOffFrom } from '../chores/queries';

async function reopen(change: Change): Promise<void> {
  const work = () => currentInstances(change, change.today);
  saveInstances(change, reopenOnRenewal(await work(), change));
  await change.batch.flush(change.db);
  saveInstances(
    change,
    excuseDaysOff(await work(), await daysOffFrom(change, change.today), change),
  );
  await planToday(change);
}

/** Unlike the end of the trial, this comes without a warning. */
const tellOfLapse = (change: Change): void =>
  raiseAlert(change, {
    id: alertId('trial_ending', change.id),
    type: 'trial_ending',
    refId: change.family.id,
    title: 'The subscription has ended',
    body: 'Location and SOS are off, and everything else is read-only until it is renewed.',
    tellsActor: true,
  });

/** Call after the trial ends, a receipt changes, or a caregiver who may hold one leaves. */
export async function refreshSubscription(change: Change): Promise<void> {
  const { subStatus: before, trialEndsAt } = change.family;
  const receipts = change.caregivers.map(({ receiptStatus }) => receiptStatus);
  const subStatus = bestStatus(trialEndsAt, receipts, change.now);
  if (subStatus === before) return;
  change.updateFamily({ subStatus });
  if (before === 'expired') await reopen(change);
  if (subStatus === 'expired') {
    saveInstances(change, excuseOnExpiry(await currentInstances(change, change.today), change));
    if (before !== 'trial') tellOfLapse(change);
  } else if (subStatus !== 'trial') {
    // They say that SOS will stop or is off, which no longer holds.
    await deleteAlertsOfType(change.db, change.family.id, 'trial_ending');
  }
}
