import type { Child } from '@chores/core';
import { IconCircle, ListRow } from '@/components/common';
import { useApiCall } from '@/hooks/useApi';
import { confirmed } from '@/stores/sheetStore';

export function ClearHistoryRow({ child: { id, name } }: { child: Child }) {
  const { run } = useApiCall('clearLocationHistory');

  const clear = () =>
    confirmed(
      {
        title: `Clear ${name}’s location history?`,
        message:
          'Every route, the last position and the zone alerts are deleted for good. Zones and SOS alerts stay.',
        confirmLabel: 'Clear history',
        danger: true,
      },
      () => run({ id }),
      'Location history cleared',
    );

  return (
    <ListRow
      title="Clear location history"
      titleTone="danger"
      leading={<IconCircle icon="trash" tone="danger" />}
      chevron={false}
      onPress={() => void clear()}
    />
  );
}
