import type { Child } from '@chores/core';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { IconCircle, ListRow } from '@/components/common';
import { confirmed } from '@/components/editor/confirmed';
import { useApiCall } from '@/hooks/data';

const EMPTY_ANSWERS = { getRoute: { points: [] }, getPosition: { position: null } };

/** Set on each query: the client's `setQueryData` would leave the copy stored on the device. */
async function forgetStoredPoints(queries: QueryClient, id: string) {
  for (const [name, empty] of Object.entries(EMPTY_ANSWERS)) {
    const ofChild = { queryKey: [name, { id }] };
    await queries.cancelQueries(ofChild);
    for (const query of queries.getQueryCache().findAll(ofChild)) query.setData(empty);
  }
}

export function ClearHistoryRow({ child: { id, name } }: { child: Child }) {
  const queries = useQueryClient();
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
      () => run({ id }).then(() => forgetStoredPoints(queries, id)),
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
