import { useNavigation } from '@react-navigation/native';
import { IconCircle, ListRow } from '@/components/common';
import { useNotificationPermission } from '@/hooks/usePushes';
import { formatQuietHours, useNotificationSettings } from './useNotificationSettings';

function useSummary(): string {
  const { mutedTypes, mutedChildIds, quietHours } = useNotificationSettings();
  const { permission } = useNotificationPermission();
  if (permission !== null && permission !== 'granted') return 'Off on this device';
  const what = mutedTypes.length + mutedChildIds.length > 0 ? 'Some muted' : 'Everything';
  return quietHours ? `${what}, quiet ${formatQuietHours(quietHours)}` : what;
}

export function NotificationsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Notifications"
      subtitle={useSummary()}
      leading={<IconCircle icon="notifications" tone="routine" />}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
