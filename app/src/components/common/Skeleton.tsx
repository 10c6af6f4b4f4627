import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { ListCard } from './Card';
import { Pulse } from './Pulse';

/** A pulsing block in the shape that its classes give it, such as `h-32 rounded-2xl`. */
export function Skeleton({ className }: { className: string }) {
  return (
    <Pulse>
      <View className={`bg-line ${className}`} />
    </Pulse>
  );
}

/** What a ListCard looks like while it loads. */
export function SkeletonList({ rows = 4 }: { rows?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {Array.from({ length: rows }, (_, row) => (
          <View key={row} className="flex-row items-center gap-3 p-4">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className={`h-3.5 rounded-full ${row % 2 ? 'w-1/2' : 'w-3/4'}`} />
              <Skeleton className="h-3 w-1/3 rounded-full" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

/** A centred wait, for when the coming content has no shape for a skeleton. */
export function Spinner({ label = 'Loading' }: { label?: string }) {
  return (
    <View className="items-center justify-center p-6">
      <ActivityIndicator aria-label={label} color={useColors().brand.text} />
    </View>
  );
}
