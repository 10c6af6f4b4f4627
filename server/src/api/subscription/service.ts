import { found, localReceiptStatus, refused } from '@chores/core';
import type { Config } from '../../config';
import { caregivers, type FamilyRow } from '../../db/schema';
import type { Write } from '../../write/change';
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

  const caregiver = found(
    write.caregivers.find(({ id }) => id === write.actor.id),
    'caregiver',
  );
  if (caregiver.receiptStatus !== receiptStatus) {
    write.batch.upsert(caregivers, Object.assign(caregiver, { receiptStatus }));
    recordActivity(write, 'subscription', SUMMARIES[receiptStatus]);
    await refreshSubscription(write);
  }
  return write.family;
}
