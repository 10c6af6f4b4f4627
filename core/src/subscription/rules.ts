import { LIMITS } from '../common/limits';
import { Refusal } from '../common/refusal';
import { DAY_MS, plusMs } from '../time/dates';
import { type ReceiptStatus, receiptStatus, type SubStatus } from './schemas';

type Payer = { receiptStatus: ReceiptStatus | null };

export const pays = ({ receiptStatus }: Payer): boolean =>
  receiptStatus === 'active' || receiptStatus === 'grace';

/** The best of the trial and each caregiver's latest receipt. */
export function bestStatus(
  trialEndsAt: string,
  caregivers: readonly Payer[],
  now: string,
): SubStatus {
  const receipts = caregivers.map(({ receiptStatus }) => receiptStatus);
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

/** From then on, caregivers are warned of what the end of the trial will stop. */
export const trialWarningAt = (trialEndsAt: string): string =>
  plusMs(trialEndsAt, -LIMITS.trialWarningDays * DAY_MS);

export const TRIAL_WARNING =
  'Without a subscription, location and SOS will stop, and everything else becomes read-only.';

export const subscriptionExpired = () =>
  new Refusal(402, {
    code: 'subscription_expired',
    message: 'The subscription has ended. Everything is kept, but read-only until it is renewed.',
  });

/** The receipt of a test purchase, which charges nothing. */
export const localReceipt = (status: ReceiptStatus): string => `local:${status}`;

export const localReceiptStatus = (receipt: string): ReceiptStatus | undefined =>
  receiptStatus.options.find((status) => localReceipt(status) === receipt);
