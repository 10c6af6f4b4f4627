import { createContext, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH } from '@/constants/tokens';

/** The app's width, which on a wide screen is less than the window's. */
export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, COLUMN_WIDTH);

/** On the smallest phones, whatever stands beside a title squeezes it. */
export const useIsNarrow = (): boolean => useColumnWidth() < 360;

/** What every screen shows under its header, such as the offline notice. */
export const StatusBannerContext = createContext<ReactNode>(null);

/** The tab bar's height, or 0 on a screen that is not a tab. */
export const TabBarHeightContext = createContext(0);

/** The padding that a screen's own list needs at its end, to clear what floats over it. */
export const BottomClearanceContext = createContext(0);

/** Scrolls a view into sight, and keeps it there while the keyboard opens. Null lets it go. */
export const RevealContext = createContext<(view: View | null) => void>(() => undefined);
