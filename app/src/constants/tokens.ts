/** Every colour of both apps. Tailwind's colour names and `useColors()` are made from these. */

export type Tone =
  'brand' | 'points' | 'info' | 'danger' | 'neutral' | 'chore' | 'learning' | 'routine';

export interface Shades {
  /** Rings, bars and art. Never text. */
  bright: string;
  /** A pale ground. */
  tint: string;
  /** Text and icons on the page, a card or the tint. */
  text: string;
  /** A solid ground, under `on`. */
  fill: string;
  on: string;
}

/** `well` is a sunken ground, `line` a hairline, and `edge` the outline of a field. */
type Surface = 'page' | 'card' | 'well' | 'line' | 'edge' | 'ink' | 'muted';

export type Theme = Record<Surface, string> & Record<Tone, Shades>;

const WHITE = '#FFFFFF';
const shades = (bright: string, tint: string, text: string, fill: string, on = WHITE): Shades => ({
  bright,
  tint,
  text,
  fill,
  on,
});

const light: Theme = {
  page: '#F9FAFB',
  card: WHITE,
  well: '#F0F2F4',
  line: '#E8EBEE',
  edge: '#C5CBD3',
  ink: '#1F2937',
  muted: '#5F6875',
  brand: shades('#58CC02', '#EAF9DF', '#047857', '#047857'),
  points: shades('#FFC800', '#FFF6D1', '#855C00', '#FFC800', '#3F2C00'),
  info: shades('#2B70C9', '#E8F1FC', '#1F5DAD', '#2B70C9'),
  danger: shades('#FF4B4B', '#FFECEC', '#C02020', '#D42A2A'),
  neutral: shades('#9CA3AF', '#F0F2F4', '#4B5563', '#1F2937'),
  chore: shades('#CE82FF', '#F7EBFF', '#8536BD', '#8536BD'),
  learning: shades('#1CB0F6', '#E2F5FE', '#066A9C', '#0873A8'),
  routine: shades('#FF9600', '#FFF1DD', '#A14F00', '#B05700'),
};

const dark: Theme = {
  page: '#121212',
  card: '#1E1E1E',
  well: '#2A2B2D',
  line: '#2F3033',
  edge: '#55585E',
  ink: '#F3F4F6',
  muted: '#A6ADB8',
  brand: shades('#58CC02', '#1C3020', '#6EE7B7', '#6EE7B7', '#05291E'),
  points: shades('#FFC800', '#382F10', '#FFD84D', '#FFC800', '#3F2C00'),
  info: shades('#2B70C9', '#192A41', '#93C0FA', '#2B70C9'),
  danger: shades('#FF4B4B', '#3D1F1F', '#FF9696', '#D42A2A'),
  neutral: shades('#9CA3AF', '#2A2B2D', '#CDD2DA', '#E8EBEE', '#1F2937'),
  chore: shades('#CE82FF', '#332440', '#DDA8FF', '#8536BD'),
  learning: shades('#1CB0F6', '#142F3D', '#6FCFFB', '#0873A8'),
  routine: shades('#FF9600', '#3B2A12', '#FFB752', '#B05700'),
};

export const THEMES = { light, dark };

/** The colours offered for a child's avatar. Any other #RRGGBB works too. */
export const CHILD_COLORS = [
  { name: 'Green', value: '#58CC02' },
  { name: 'Sky', value: '#1CB0F6' },
  { name: 'Lilac', value: '#CE82FF' },
  { name: 'Orange', value: '#FF9600' },
  { name: 'Pink', value: '#FF86C8' },
  { name: 'Yellow', value: '#FFC800' },
  { name: 'Teal', value: '#14C8B0' },
  { name: 'Coral', value: '#FF6B6B' },
  { name: 'Blue', value: '#2B70C9' },
  { name: 'Violet', value: '#7C4DDB' },
] as const;

export const FONTS = {
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
};

/** Styles, since NativeWind remounts a view whose shadow class comes and goes. */
export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(16, 24, 40, 0.06)' },
  floating: { boxShadow: '0 6px 20px rgba(16, 24, 40, 0.2)' },
  bar: { boxShadow: '0 -2px 14px rgba(16, 24, 40, 0.06)' },
};

/** The width of the centred column on tablets and in wide browsers. */
export const COLUMN_WIDTH = 560;
export const GUTTER = 20;

/** The second tap of a double tap begins within this time, and this many pixels, of the first. */
export const DOUBLE_TAP = { ms: 350, reach: 24 };
