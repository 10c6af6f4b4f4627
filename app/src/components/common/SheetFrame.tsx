import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/constants/tokens';
import { useEntrance } from '@/hooks/useMotion';
import { useTapGuard } from '@/hooks/useTapGuard';
import { IconButton } from './IconButton';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { Window } from './Window';

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** Pinned under the body, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The modal panel that Sheet and the questions share. */
export function SheetFrame({
  title,
  onClose,
  footer,
  overlay,
  children,
}: SheetFrameProps & { overlay?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { onPressIn, onPress } = useTapGuard(onClose);
  const entrance = useEntrance();
  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [320, 0] });
  return (
    <Window transparent title={title} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: entrance }]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View className="flex-1 items-center justify-end" style={{ paddingTop: insets.top + 24 }}>
          <Animated.View style={[styles.panel, { transform: [{ translateY }] }]}>
            <View
              onAccessibilityEscape={onClose}
              className="shrink rounded-t-3xl bg-card"
              style={{ paddingBottom: Math.max(insets.bottom, 16) }}
            >
              <View className="flex-row items-start gap-2 pl-5 pr-2 pt-3">
                <Text variant="heading" className="flex-1 py-2.5">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              {children ? (
                <Scroller grow={false}>
                  <View className="gap-4 px-5 pb-2 pt-1">{children}</View>
                </Scroller>
              ) : null}
              {footer ? <View className="gap-2 px-5 pt-3">{footer}</View> : null}
            </View>
          </Animated.View>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPressIn={onPressIn}
            onPress={onPress}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </Window>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  panel: { width: '100%', maxWidth: COLUMN_WIDTH, flexShrink: 1, zIndex: 1 },
});
