import { z } from 'zod';

export const subStatus = z.enum(['trial', 'active', 'grace', 'expired']);
export type SubStatus = z.infer<typeof subStatus>;

/** What a caregiver's latest receipt says. */
export const receiptStatus = subStatus.exclude(['trial']);
export type ReceiptStatus = z.infer<typeof receiptStatus>;
