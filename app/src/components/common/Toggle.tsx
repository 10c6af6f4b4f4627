import { Switch, View } from 'react-native';
import { useColors } from '@/hooks/useColors';

/** The picture of a switch. The row around it takes the presses. */
export function Toggle({ on }: { on: boolean }) {
  const { brand, edge } = useColors();
  return (
    <View aria-hidden className="pointer-events-none">
      <Switch value={on} trackColor={{ true: brand.bright, false: edge }} thumbColor="white" />
    </View>
  );
}
