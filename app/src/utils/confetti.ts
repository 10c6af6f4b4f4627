import { CHILD_COLORS } from '@/constants/tokens';

export const BURST_MS = 1200;
/** Times run from 0 to 1. */
export const FADE_FROM = 0.7;
const GOLDEN_ANGLE = 2.39996;

/** Pieces thrown out evenly like a sunflower's seeds, then slowed by the air as they fall. */
export const PIECES = Array.from({ length: 36 }, (_, index) => {
  const reach = 50 + 24 * Math.sqrt(index);
  const angle = index * GOLDEN_ANGLE;
  const thrown = (time: number) => reach * (1 - (1 - time) ** 4);
  return {
    x: (time: number) => Math.cos(angle) * thrown(time),
    y: (time: number) => Math.sin(angle) * thrown(time) + 220 * time ** 2,
    spin: (index % 2 ? 1 : -1) * (240 + index * 15),
    look: {
      backgroundColor: CHILD_COLORS[index % CHILD_COLORS.length]?.value,
      width: 9,
      height: index % 3 ? 14 : 9,
      borderRadius: index % 3 ? 2 : 5,
    },
  };
});
