import { LIMITS } from '../common/limits';
import { Refusal } from '../common/refusal';
import { DAY_MS } from '../time/dates';
import type { ReceiptStatus, SubStatus } from './schemas';

/** The best of the trial and each caregiver's latest receipt. */
export function bestStatus(
  trialEndsAt: string,
  receipts: readonly (ReceiptStatus | null)[],
  now: string,
): SubStatus {
  if (receipts.includes('active')) return 'active';
  if (receipts.includes('grace')) return 'grace';
  return now < trialEndsAt ? 'trial' : 'expired';
}

/** Capped, so that a device whose clock is a little slow never shows a day too many. */
export const trialDaysLeft = (trialEndsAt: string, now: string): number =>
  Math.min(
    LIMITS.trialDays,
    Math.max(0, Math.ceil((Date.parse(trialEndsAt) - Date.parse(now)) / DAY_MS)),
  );

export const subscriptionExpired = () =>
  new Refusal(402, {
    code: 'subscription_expired',
    message: 'The subscription has ended. Everything is kept, but read-only until it is renewed.',
  });

/** The receipt of a test purchase, which charges nothing. */
export const localReceipt = (status: ReceiptStatus): string => `local:${status}`;

export const localReceiptStatus = (receipt: string): ReceiptStatus | undefined =>
  (['active', 'grace', 'expired'] as const).find((status) => localReceipt(status) === receipt);
