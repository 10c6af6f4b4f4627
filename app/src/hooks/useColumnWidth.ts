import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '@/constants/tokens';

/** The app's width, which on a wide screen is less than the window's. */
export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, COLUMN_WIDTH);
