import { View } from 'react-native';
import { Avatar, Text } from '@/components/common';
import { SHADOWS } from '@/constants/tokens';
import { useColors, useShades } from '@/hooks/useColors';
import type { DrawnZone, Scene } from '@/utils/map';

/** The colours that both kinds of map draw in. */
export function useInks({ child, position }: Scene) {
  const theme = useColors();
  const { bright, text } = useShades('brand', child.color);
  return {
    route: text,
    position: position?.stale ? theme.neutral.bright : bright,
    zone: ({ chosen }: DrawnZone) => (chosen ? theme.brand.text : theme.info.text),
  };
}

export function ChildMarker({ name, color }: Scene['child']) {
  return (
    <View className="rounded-full bg-white p-[3px]" style={SHADOWS.floating}>
      <Avatar name={name} color={color} size={32} />
    </View>
  );
}

export function SosMarker() {
  const { on } = useShades('danger');
  return (
    <View
      testID="sos-marker"
      className="h-12 w-12 items-center justify-center rounded-full border-[3px] border-white bg-danger-fill"
      style={SHADOWS.floating}
    >
      <Text variant="tiny" weight="heavy" color={on} allowFontScaling={false}>
        SOS
      </Text>
    </View>
  );
}

export function ZoneLabel({ name, chosen }: DrawnZone) {
  if (!name) return null;
  return (
    <View className="max-w-[140px] rounded-full bg-card px-2 py-0.5" style={SHADOWS.card}>
      <Text variant="tiny" weight="heavy" tone={chosen ? 'brand' : 'info'} numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}
