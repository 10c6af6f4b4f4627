import type { Shades, Theme } from '../constants/tokens';

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const READABLE = 4.5;

type Channels = [number, number, number];

export function channels(hex: string): Channels {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

/** `from`, moved towards `to` by a share between 0 and 1. */
export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((value, i) => value + ((target[i] ?? 0) - value) * share);
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

function luminance(hex: string): number {
  const linear = (value: number) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4;
  const [red, green, blue] = channels(hex);
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

/** The WCAG contrast ratio, from 1 to 21. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The shade nearest to `color` that can be read on `ground`. */
function readableOn(ground: string, color: string): string {
  const extreme = contrast(ground, WHITE) >= READABLE ? WHITE : BLACK;
  for (let share = 0; share < 1; share += 0.05) {
    const shade = mix(color, extreme, share);
    if (contrast(ground, shade) >= READABLE) return shade;
  }
  return extreme;
}

/** A tone's five shades for any #RRGGBB, such as a child's colour. */
export function shadesOf(color: string, theme: Theme): Shades {
  let tint = mix(theme.card, color, 0.16);
  while (contrast(tint, theme.muted) < READABLE) tint = mix(tint, theme.card, 0.25);
  const hardest = [tint, theme.well].reduce((a, b) =>
    contrast(a, theme.ink) < contrast(b, theme.ink) ? a : b,
  );
  const on = contrast(color, WHITE) >= READABLE ? WHITE : readableOn(color, mix(color, BLACK, 0.7));
  return { bright: color, tint, text: readableOn(hardest, color), fill: color, on };
}
