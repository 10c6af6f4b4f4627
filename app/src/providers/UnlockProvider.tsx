import type { ReactNode } from 'react';
import { useLocked } from '@/hooks/useFamily';
import { UnlockContext } from '@/hooks/useLockable';

/** While locked, a control that edits calls `unlock`, and opens no form that cannot be saved. */
export function UnlockProvider({ unlock, children }: { unlock: () => void; children: ReactNode }) {
  return <UnlockContext value={useLocked() ? unlock : null}>{children}</UnlockContext>;
}
