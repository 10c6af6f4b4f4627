import { useDeferredValue, useEffect } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { COLUMN_WIDTH, SHADOWS, THEMES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { useEntrance } from '@/hooks/useMotion';
import { useSettled } from '@/hooks/useSettled';
import { dismissToast, PLACES, type ShownToast, useToastStore } from '@/stores/toastStore';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  brand: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
} as const;

function ToastCard({ id, message, tone = 'brand', action }: ShownToast) {
  // A toast's ground is the opposite of the page's, so it takes the other theme's inks.
  const inverse = useColors() === THEMES.dark ? THEMES.light : THEMES.dark;
  const entrance = useEntrance(180);
  const scale = entrance.interpolate({ inputRange: [0, 1], outputRange: [0.9, 1] });
  const duration = action || tone === 'danger' ? 7000 : 3500;
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), duration);
    return () => clearTimeout(timer);
  }, [id, duration]);
  // A tap that comes as it appears was aimed at the row under it, and gets there.
  const takesTaps = useSettled() && action;

  return (
    <Animated.View style={[styles.passThrough, { transform: [{ scale }] }]}>
      <View
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-2xl bg-neutral-fill px-4"
        style={[SHADOWS.floating, takesTaps ? null : styles.untouchable]}
      >
        <Icon name={ICONS[tone]} color={inverse[tone].text} />
        <Text variant="label" className="flex-1 py-3 text-neutral-on">
          {message}
        </Text>
        {action && (
          <Touchable
            className="min-h-11 min-w-11 items-end justify-center"
            onPress={() => {
              dismissToast(id);
              action.onPress();
            }}
          >
            <Text variant="label" weight="heavy" color={inverse.brand.text}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

/** The live region for toasts: above the screen's pinned parts, or at the top over a sheet. */
export function ToastHost({ atTop }: { atTop: boolean }) {
  // What a tap did is drawn before the toast that tells of it.
  const toasts = useDeferredValue(
    useToastStore(useShallow((state) => PLACES.map((place) => state[place]))),
  );
  const clearance = useToastStore((state) => state.clearance);
  const { top } = useSafeAreaInsets();
  const place = atTop
    ? { marginTop: top, marginBottom: 'auto' as const }
    : { marginBottom: clearance };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.layer, styles.passThrough]}>
      <View aria-live="polite" testID="toast" style={[styles.region, styles.passThrough, place]}>
        {toasts.map((one) => one && <ToastCard key={one.id} {...one} />)}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end' },
  region: {
    gap: 8,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  passThrough: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});
