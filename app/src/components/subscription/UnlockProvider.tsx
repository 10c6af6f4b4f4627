import { type ReactNode, useContext } from 'react';
import { UnlockContext } from '@/components/common/screenContext';
import { useLocked } from '@/hooks/useLocked';
import { navigationRef } from '@/navigation/params';

export const openSubscription = () => navigationRef.navigate('Subscription');

/** While locked, a control that edits calls `unlock`, and opens no form that cannot be saved. */
export function UnlockProvider({ unlock, children }: { unlock: () => void; children: ReactNode }) {
  return <UnlockContext value={useLocked() ? unlock : null}>{children}</UnlockContext>;
}

/** The handler of a control that adds something: `add`, or the way to unlock. */
export const useUnlessLocked = (add: () => void): (() => void) => useContext(UnlockContext) ?? add;
