import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONTS, THEMES, type Theme } from './src/constants/tokens';
import { channels } from './src/utils/color';

/** Every colour by its class name: `page`, `brand-tint`, and `brand` for a tone's bright shade. */
const named = (theme: Theme): [string, string][] =>
  Object.entries(theme).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[name, value]]
      : [
          [name, value.bright],
          [`${name}-tint`, value.tint],
          [`${name}-text`, value.text],
          [`${name}-fill`, value.fill],
          [`${name}-on`, value.on],
        ],
  );

const variables = (theme: Theme) =>
  Object.fromEntries(named(theme).map(([name, hex]) => [`--${name}`, channels(hex).join(' ')]));

const fallback = ['ui-rounded', 'system-ui', 'sans-serif'];

export default {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [nativewind],
  // No `dark:` class is used, and NativeWind's default mode throws in a development web build.
  darkMode: 'class',
  // Each weight is a font file of its own: Android ignores a custom font given a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...Object.fromEntries(
        named(THEMES.light).map(([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    fontFamily: {
      regular: [FONTS.regular, ...fallback],
      bold: [FONTS.bold, ...fallback],
      heavy: [FONTS.heavy, ...fallback],
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(THEMES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(THEMES.dark) },
      }),
    ),
  ],
} satisfies Config;
