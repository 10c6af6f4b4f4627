import { useFamily } from './useFamily';

/** Whether the subscription has expired, which makes the family read-only. */
export const useLocked = (): boolean => useFamily(({ family }) => family.subStatus === 'expired');
