import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useNativeDriver } from '@/hooks/useEntrance';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { ListCard } from './ListCard';

/** A pulsing block in the shape that its classes give it, such as `h-32 rounded-2xl`. */
export function Skeleton({ className, still }: { className: string; still?: boolean }) {
  const reduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (reduced || still) return;
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reduced, still]);
  return (
    <Animated.View style={{ opacity }}>
      <View className={`bg-line ${className}`} />
    </Animated.View>
  );
}

/** What a ListCard looks like while it loads. */
export function SkeletonList({ rows = 4, still }: { rows?: number; still?: boolean }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {Array.from({ length: rows }, (_, row) => (
          <View key={row} className="flex-row items-center gap-3 p-4">
            <Skeleton still={still} className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton
                still={still}
                className={`h-3.5 rounded-full ${row % 2 ? 'w-1/2' : 'w-3/4'}`}
              />
              <Skeleton still={still} className="h-3 w-1/3 rounded-full" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}
