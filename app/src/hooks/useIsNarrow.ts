import { useColumnWidth } from './useColumnWidth';

/** On the smallest phones, whatever stands beside a title squeezes it. */
export const useIsNarrow = (): boolean => useColumnWidth() < 360;
