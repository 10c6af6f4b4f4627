import { localReceiptStatus, refused } from '@chores/core';
import type { Config } from '../../config';
import type { FamilyRow } from '../../db/schema';
import type { Write } from '../../write/change';
import { caregiverIn, saveCaregiver } from '../caregivers/rows';
import { recordActivity } from '../family/activity';
import { refreshSubscription } from './status';

const SUMMARIES = {
  active: 'subscribed',
  grace: 'has a subscription payment to renew',
  expired: 'ended their subscription',
};

export async function verifyReceipt(
  write: Write,
  { billing }: Config,
  receipt: string,
): Promise<FamilyRow> {
  if (billing !== 'local') {
    throw refused('billing_unavailable', 'This server has no store to check a purchase with.');
  }
  const receiptStatus = localReceiptStatus(receipt);
  if (!receiptStatus) throw refused('invalid_receipt', 'That purchase could not be verified.');

  const caregiver = caregiverIn(write, write.actor.id);
  if (caregiver.receiptStatus !== receiptStatus) {
    saveCaregiver(write, caregiver, { receiptStatus });
    recordActivity(write, 'subscription', SUMMARIES[receiptStatus]);
    await refreshSubscription(write);
  }
  return write.family;
}
