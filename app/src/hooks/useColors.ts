import { createContext, useContext } from 'react';
import { THEMES, type Shades, type Theme, type Tone } from '@/constants/tokens';
import { shadesOf } from '@/utils/color';

/** One listener for the system's scheme, in UiProvider, where each text would have had its own. */
export const ThemeContext = createContext<Theme>(THEMES.light);

/** The current theme's colours, for what takes no class: icons, SVG and navigators. */
export const useColors = (): Theme => useContext(ThemeContext);

const knownShades = new Map<string, Shades>();

/** The shades of a child's #RRGGBB `color` where one is given, and otherwise of the tone. */
export function useShades(tone: Tone, color?: string): Shades {
  const theme = useColors();
  return color ? remembered(color, theme) : theme[tone];
}

/** Finding readable shades is a search, and every chip and avatar asks. */
function remembered(color: string, theme: Theme): Shades {
  const key = color + theme.card;
  const shades = knownShades.get(key) ?? shadesOf(color, theme);
  knownShades.set(key, shades);
  return shades;
}
