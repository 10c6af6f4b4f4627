import type { Alert } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AlertRow } from '@/components/alerts/AlertRow';
import { Button, EmptyState, IconButton, Screen, Text } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { markRead, useAlerts } from '@/hooks/useAlerts';
import { refresh } from '@/stores/family';

function UnreadBar({
  alerts,
  count: unread,
  orMore,
}: {
  alerts: Alert[];
  count: number;
  orMore: boolean;
}) {
  const markAll = () => markRead({ upTo: Math.max(...alerts.map(({ seq }) => seq)) });
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-2">
      <Text variant="label" tone={unread > 0 ? 'info' : 'muted'} className="shrink">
        {unread > 0 ? `${unread}${orMore ? '+' : ''} unread` : 'You are up to date'}
      </Text>
      {unread > 0 && (
        <Button
          label="Mark all read"
          icon="checkmark-done"
          variant="secondary"
          size="small"
          onPress={markAll}
        />
      )}
    </View>
  );
}

export function AlertsScreen() {
  const navigation = useNavigation();
  const { alerts, unread, loading, loadMore, retry } = useAlerts();
  return (
    <Screen
      title="Alerts"
      scroll={false}
      actions={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      top={alerts.length > 0 && <UnreadBar alerts={alerts} {...unread} />}
    >
      <PagedList
        items={alerts}
        keyOf={({ id }) => id}
        renderItem={(alert) => <AlertRow alert={alert} />}
        empty={
          <EmptyState
            icon="notifications"
            title="No alerts"
            text="Finished work, reward ideas, zones and SOS calls show up here."
          />
        }
        loading={loading}
        onRetry={retry}
        onEndReached={loadMore}
        onRefresh={refresh}
      />
    </Screen>
  );
}
