import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { THEMES, type Theme } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

export type TextTone = Exclude<keyof Theme, 'page' | 'card' | 'well' | 'line' | 'edge'>;

const WEIGHTS = { regular: 'font-regular', bold: 'font-bold', heavy: 'font-heavy' };

interface Look {
  size: string;
  weight: keyof typeof WEIGHTS;
  tone?: TextTone;
  level?: number;
  maxScale?: number;
}

const VARIANTS = {
  display: { size: 'text-[34px] leading-[42px]', weight: 'heavy', maxScale: 1.3 },
  number: { size: 'text-[26px] leading-[32px]', weight: 'heavy', maxScale: 1.4 },
  title: {
    size: 'text-[26px] leading-[33px]',
    weight: 'heavy',
    tone: 'brand',
    level: 1,
    maxScale: 1.4,
  },
  heading: { size: 'text-[18px] leading-[25px]', weight: 'heavy', level: 2, maxScale: 1.6 },
  strong: { size: 'text-[16px] leading-[22px]', weight: 'bold' },
  body: { size: 'text-[16px] leading-[23px]', weight: 'regular' },
  label: { size: 'text-[14px] leading-[20px]', weight: 'bold' },
  caption: { size: 'text-[14px] leading-[19px]', weight: 'regular', tone: 'muted' },
  tiny: { size: 'text-[12px] leading-[16px]', weight: 'bold', maxScale: 1.3 },
} satisfies Record<string, Look>;

// Two classes for one property win by stylesheet order, so a default gives way to the caller's.
const SETS_SIZE = /\btext-(xs|sm|base|lg|\d?xl|\[\d)/;
const SETS_WEIGHT = /\bfont-/;
const SETS_COLOR = new RegExp(`\\btext-(white|black|${Object.keys(THEMES.light).join('|')})`);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  /** Any colour, in place of a tone. */
  color?: string;
  weight?: keyof typeof WEIGHTS;
  center?: boolean;
  /** The heading level. Titles are 1 and headings 2 unless told otherwise. */
  level?: number;
}

export function toneColor(theme: Theme, tone: TextTone): string {
  const value = theme[tone];
  return typeof value === 'string' ? value : value.text;
}

/** All of the app's text. */
export function Text({
  variant = 'body',
  tone,
  color,
  weight,
  center,
  level,
  className = '',
  style,
  ...props
}: TextProps) {
  const theme = useColors();
  const look: Look = VARIANTS[variant];
  const headingLevel = level ?? look.level;
  const classes = [
    !SETS_SIZE.test(className) && look.size,
    !SETS_WEIGHT.test(className) && WEIGHTS[weight ?? look.weight],
    center && 'text-center',
    className,
  ];
  const ink = color ?? toneColor(theme, tone ?? look.tone ?? 'ink');
  return (
    <NativeText
      {...(headingLevel ? { role: 'heading', 'aria-level': headingLevel } : null)}
      maxFontSizeMultiplier={look.maxScale ?? 2}
      className={classes.filter(Boolean).join(' ')}
      style={[styles.english, !SETS_COLOR.test(className) && { color: ink }, style]}
      {...props}
    />
  );
}

// Otherwise a name in a right-to-left script would turn round the sentence that it begins.
const styles = StyleSheet.create({ english: { writingDirection: 'ltr' } });
