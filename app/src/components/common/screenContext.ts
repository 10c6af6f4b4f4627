import { createContext, type ReactNode } from 'react';

/** What every screen shows under its header, such as the offline notice. */
export const StatusBannerContext = createContext<ReactNode>(null);

/** The tab bar's height, or 0 on a screen that is not a tab. */
export const TabBarHeightContext = createContext(0);

/** The padding that a screen's own list needs at its end, to clear what floats over it. */
export const BottomClearanceContext = createContext(0);

/** While the family is read-only, the way to lift the lock. */
export const UnlockContext = createContext<(() => void) | null>(null);
