import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const FEEDBACK = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  select: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof FEEDBACK;

/** Never fails: a phone with no haptic motor loses nothing but the feel. */
export function haptic(kind: Haptic): void {
  if (Platform.OS !== 'web') FEEDBACK[kind]().catch(() => undefined);
}
