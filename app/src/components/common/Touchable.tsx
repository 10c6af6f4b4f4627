import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { useTapGuard } from '@/hooks/useTapGuard';
import { haptic, type Haptic } from '@/utils/haptics';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress?: () => void;
  feedback?: Haptic;
  /** It is meant to be tapped again and again, as a stepper is, so every tap counts. */
  repeats?: boolean;
  style?: ViewProps['style'];
}

const UNTOUCHABLE = { pointerEvents: 'none' } as const;

interface WebKeyEvent {
  key: string;
  preventDefault: () => void;
}

/** The base of everything that can be tapped: a role, a pressed state, a haptic and a guard. */
export function Touchable({
  onPress,
  feedback = 'tap',
  role = 'button',
  repeats,
  disabled,
  style,
  className = '',
  ...props
}: TouchableProps) {
  const press = () => {
    haptic(feedback);
    onPress?.();
  };
  const { heldOff, ...guarded } = useTapGuard(press, repeats);
  // On the web, Space presses only buttons, though it is the usual key for radios and switches.
  const onKeyDown = (event: WebKeyEvent) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  };
  const keys: object | null = Platform.OS === 'web' && role !== 'button' ? { onKeyDown } : null;
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={heldOff ? [style, UNTOUCHABLE] : style}
      className={`active:opacity-60 ${className}`}
      {...guarded}
      {...keys}
      {...props}
    />
  );
}
