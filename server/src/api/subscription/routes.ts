import { found, localReceiptStatus, record, refreshSubscription, refused } from '@chores/core';
import { and, eq } from 'drizzle-orm';
import { alerts } from '../../db/schema';
import type { Router } from '../../middleware/router';
import type { Change } from '../../write/store';

/** Call, having read all plans, after a receipt has changed or gone. */
export async function applyReceipts(change: Change): Promise<void> {
  const { db, family } = change;
  const before = family.details.subStatus;
  refreshSubscription(family);
  const { id, subStatus } = family.details;
  if (subStatus === before || subStatus === 'expired' || subStatus === 'trial') return;
  // They say that SOS will stop or is off, which no longer holds.
  await db.delete(alerts).where(and(eq(alerts.familyId, id), eq(alerts.type, 'trial_ending')));
  change.resyncs = true;
}

export function subscriptionRoutes(router: Router): void {
  router.write(
    'verifySubscription',
    async (write, { body }, { config }) => {
      if (config.billing !== 'local') {
        throw refused('billing_unavailable', 'This server has no store to check a purchase with.');
      }
      const receiptStatus = localReceiptStatus(body.receipt);
      if (!receiptStatus) throw refused('invalid_receipt', 'That purchase could not be verified.');

      const { family, actor } = write;
      const payer = found(family.caregivers.get(actor.id), 'caregiver');
      // Whoever never paid has nothing to end.
      if ((payer.receiptStatus ?? 'expired') !== receiptStatus) {
        family.caregivers.put({ ...payer, receiptStatus });
        record(family, { kind: `receipt_${receiptStatus}` });
        await applyReceipts(write);
      }
      return family.details;
    },
    { plans: 'all' },
  );
}
