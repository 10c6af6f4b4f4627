import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { useColors, useShades } from '@/hooks/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** One of several is a `radio`, any of several a `checkbox`, and a shortcut a `button`. */
  role?: 'radio' | 'checkbox' | 'button';
  tone?: Tone;
  color?: string;
  icon?: IconName;
  /** Shown in place of an icon: a 28 px Avatar fits. */
  leading?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
  'aria-label'?: string;
}

/** One option among a few. A chosen chip has a strong outline as well as a tint. */
export function Chip({
  label,
  selected = false,
  role = 'radio',
  tone = 'brand',
  color,
  icon,
  leading,
  trailing,
  ...props
}: ChipProps) {
  const theme = useColors();
  const shades = useShades(tone, color);
  const ink = selected ? shades.text : theme.neutral.text;
  const ticked = role === 'checkbox' && selected;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      feedback="select"
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border-2 pr-3.5 ${leading ? 'pl-1.5' : 'pl-3.5'} ${props.disabled ? 'opacity-40' : ''}`}
      style={{
        backgroundColor: selected ? shades.tint : theme.card,
        borderColor: selected ? shades.text : theme.line,
      }}
      {...props}
    >
      {leading ?? (icon && <Icon name={icon} size={18} color={ink} />)}
      <Text variant="label" color={ink} numberOfLines={1} className="max-w-[200px] shrink">
        {label}
      </Text>
      {ticked && <Icon name="checkmark" size={16} color={ink} />}
      {trailing}
    </Touchable>
  );
}

interface ChipRowProps {
  label: string;
  role?: 'radiogroup' | 'group';
  /** One line that scrolls out to the page's edges, in place of wrapping. */
  scroll?: boolean;
  children: ReactNode;
}

/** A named group of chips. */
export function ChipRow({ label, role = 'radiogroup', scroll, children }: ChipRowProps) {
  const chips = (
    <View role={role} aria-label={label} className={`flex-row gap-2 ${scroll ? '' : 'flex-wrap'}`}>
      {children}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-1 shrink-0 grow-0"
      contentContainerClassName="px-5 py-1"
    >
      {chips}
    </ScrollView>
  );
}
