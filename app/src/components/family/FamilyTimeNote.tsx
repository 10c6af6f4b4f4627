import { View } from 'react-native';
import { Icon, Text } from '@/components/common';
import { useFamilyMoment, useNow, useZoneLabel } from '@/hooks/useTime';

/** Tells somebody in another time zone whose days and times the screen shows. */
export function FamilyTimeNote({ className = '' }: { className?: string }) {
  const now = useNow('minute');
  const zone = useZoneLabel(now);
  const moment = useFamilyMoment(now);
  if (!zone) return null;
  return (
    <View className={`flex-row items-center gap-1.5 ${className}`}>
      <Icon name="globe-outline" size={16} tone="muted" />
      <Text variant="caption" className="flex-1">
        {`Shown in ${zone} · ${moment}`}
      </Text>
    </View>
  );
}
