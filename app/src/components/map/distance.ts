import { formatNumber } from '@/utils/text';

/** "250 m" or "1.2 km". */
export const formatDistance = (metres: number): string =>
  metres < 1000 ? `${Math.round(metres)} m` : `${formatNumber(Math.round(metres / 100) / 10)} km`;
