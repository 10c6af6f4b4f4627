import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/hooks/useColors';

/** A centred wait, for when the coming content has no shape for a skeleton. */
export function Spinner({ label = 'Loading' }: { label?: string }) {
  return (
    <View className="items-center justify-center p-6">
      <ActivityIndicator aria-label={label} color={useColors().brand.text} />
    </View>
  );
}
