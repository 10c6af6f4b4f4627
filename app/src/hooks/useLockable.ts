import { createContext, useContext } from 'react';

/** While the family is read-only, the way to lift the lock. */
export const UnlockContext = createContext<(() => void) | null>(null);

export interface Lockable {
  label: string;
  'aria-label'?: string;
  /** It changes the family. While that is read-only, it shows a padlock and leads to unlocking. */
  edits?: boolean;
}

/** A control's props as they were given or, while it is locked, with the padlock's on top. */
export function useLockable<Props extends Lockable>(
  { edits, ...props }: Props,
  lockedLook?: Partial<Props>,
): Omit<Props, 'edits'> {
  const unlock = useContext(UnlockContext);
  if (!edits || !unlock) return props;
  return {
    ...props,
    ...lockedLook,
    icon: 'lock-closed',
    'aria-label': `${props['aria-label'] ?? props.label}, needs a subscription`,
    onPress: unlock,
  };
}

/** For a control with no room for a padlock: `change`, or the way to unlock. */
export const useUnlessLocked = <Args extends unknown[]>(
  change: (...args: Args) => unknown,
): ((...args: Args) => void) => useContext(UnlockContext) ?? change;
