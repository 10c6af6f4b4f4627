import { View } from 'react-native';
import { useShades } from '@/hooks/useColors';
import { progressRole, shareOf, type ProgressProps } from './progress';
import { Transition } from './Transition';

/** A bar that glides to each new value. */
export function ProgressBar({ height = 10, ...props }: ProgressProps & { height?: number }) {
  const { bright } = useShades(props.tone ?? 'brand', props.color);
  const width = `${shareOf(props.value, props.max) * 100}%` as const;
  return (
    <View
      {...progressRole(props)}
      className="overflow-hidden rounded-full"
      style={{ backgroundColor: `${bright}33` }}
    >
      <Transition
        property="width"
        duration={450}
        style={{ width, height, borderRadius: height, backgroundColor: bright }}
      />
    </View>
  );
}
