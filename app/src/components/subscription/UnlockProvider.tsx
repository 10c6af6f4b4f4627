import { type ReactNode, useContext } from 'react';
import { UnlockContext } from '@/components/common/screenContext';
import { useLocked } from '@/hooks/useLocked';
import { navigationRef } from '@/navigation/params';

export const openSubscription = () => navigationRef.navigate('Subscription');

/** While locked, an Add button leads to the subscription and not to a form that cannot be saved. */
export function UnlockProvider({ children }: { children: ReactNode }) {
  return <UnlockContext value={useLocked() ? openSubscription : null}>{children}</UnlockContext>;
}

/** The handler of a control that adds something: `add`, or the way to unlock. */
export const useUnlessLocked = (add: () => void): (() => void) => useContext(UnlockContext) ?? add;
