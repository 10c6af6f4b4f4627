import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { haptic, type Haptic } from '@/utils/haptics';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress?: () => void;
  feedback?: Haptic;
  style?: ViewProps['style'];
}

interface WebKeyEvent {
  key: string;
  preventDefault: () => void;
}

/** The base of everything that can be tapped: a role, a pressed state and a haptic. */
export function Touchable({
  onPress,
  feedback = 'tap',
  role = 'button',
  disabled,
  className = '',
  ...props
}: TouchableProps) {
  const press = () => {
    haptic(feedback);
    onPress?.();
  };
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
      onPress={press}
      className={`active:opacity-60 ${className}`}
      {...keys}
      {...props}
    />
  );
}
