import { useColorScheme } from 'react-native';
import { THEMES, type Shades, type Theme, type Tone } from '@/constants/tokens';
import { shadesOf } from '@/utils/color';

/** The current theme's colours, for what takes no class: icons, SVG and navigators. */
export function useColors(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** The shades of a child's #RRGGBB `color` where one is given, and otherwise of the tone. */
export function useShades(tone: Tone, color?: string): Shades {
  const theme = useColors();
  return color ? shadesOf(color, theme) : theme[tone];
}
