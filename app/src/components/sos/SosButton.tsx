import { useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { confirm, Text, Touchable, useColors } from '@/components/common';
import { useNativeDriver } from '@/hooks/useEntrance';

const HOLD_MS = 1500;
const HALO_SIZE = 232;
const BUTTON_SIZE = 168;

/** Holding sends. A plain press, which is all that screen readers and keyboards give, asks first. */
export function SosButton({ off, onSend }: { off: boolean; onSend: () => void }) {
  const { danger, neutral, edge, ink } = useColors();
  const { tint, bright, fill, on } = off ? { ...neutral, fill: edge, on: ink } : danger;
  const [held] = useState(() => new Animated.Value(0));
  const scale = held.interpolate({ inputRange: [0, 1], outputRange: [BUTTON_SIZE / HALO_SIZE, 1] });
  const grow = (toValue: number, duration: number) =>
    Animated.timing(held, { toValue, duration, easing: Easing.linear, useNativeDriver }).start();

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: 'Send an SOS?',
      message: 'It tells your family that you need help.',
      confirmLabel: 'Send SOS now',
      danger: true,
    });
    if (sure) onSend();
  }

  return (
    <Touchable
      aria-label={off ? 'SOS is off' : 'Send SOS'}
      disabled={off}
      delayLongPress={HOLD_MS}
      onPressIn={() => grow(1, HOLD_MS)}
      onPressOut={() => grow(0, 150)}
      onLongPress={onSend}
      onPress={() => void ask()}
      className="select-none items-center justify-center self-center rounded-full active:opacity-100"
      style={{ width: HALO_SIZE, height: HALO_SIZE, backgroundColor: tint }}
    >
      <Animated.View style={[styles.halo, { backgroundColor: bright, transform: [{ scale }] }]} />
      <View
        className="items-center justify-center rounded-full"
        style={{ width: BUTTON_SIZE, height: BUTTON_SIZE, backgroundColor: fill }}
      >
        <Text variant="display" color={on} className="text-[48px] leading-[56px]">
          SOS
        </Text>
        <Text variant="label" weight="heavy" color={on} maxFontSizeMultiplier={1.3}>
          {off ? 'Off' : 'Hold to send'}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: 0, borderRadius: HALO_SIZE / 2, opacity: 0.6 },
});
