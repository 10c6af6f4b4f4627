import type { Snapshot } from '@chores/core';
import type { QueryClient } from '@tanstack/react-query';

const EMPTY_ANSWERS = { getRoute: { points: [] }, getPosition: { position: null } };

/** Drops the routes and position kept of a child whom anybody has deleted, or cleared them for. */
export function forgetLocations(queries: QueryClient, old: Snapshot, view: Snapshot): void {
  for (const { id, locationClearedAt } of old.children) {
    const child = view.children.find((one) => one.id === id);
    if (child?.locationClearedAt === locationClearedAt) continue;
    for (const [name, empty] of Object.entries(EMPTY_ANSWERS)) {
      for (const query of queries.getQueryCache().findAll({ queryKey: [name, { id }] })) {
        void query.cancel({ silent: true });
        // The client's `setQueryData` would leave the copy that is stored on the device.
        query.setData(empty);
      }
    }
  }
}
