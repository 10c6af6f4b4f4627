import { memberName } from '@chores/core';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SHADOWS } from '@/constants/tokens';
import { useFamily } from '@/hooks/useFamily';
import { keyOfBadge, useNewBadge } from '@/hooks/useNewBadge';
import { BadgeNews } from './BadgeNews';

const SHOWN_MS = 3500;

/** Announces a new badge over any screen. It takes no taps, so approving can carry on under it. */
export function BadgeCelebration() {
  const { top } = useSafeAreaInsets();
  const { badge, done } = useNewBadge();
  const name = useFamily((family) => badge && memberName(family, badge.childId));
  useEffect(() => {
    if (!badge) return;
    const timer = setTimeout(done, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [badge, done]);

  return (
    <View aria-live="polite" style={[styles.layer, { top }]}>
      {badge && (
        <View className="mt-1 rounded-2xl" style={[styles.card, SHADOWS.floating]}>
          <BadgeNews key={keyOfBadge(badge)} badge={badge} headline={`${name} earned a badge!`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: { width: '100%', maxWidth: COLUMN_WIDTH },
});
