import { useState } from 'react';
import { activeClient } from '@/offline/activeClient';
import type { FamilyState } from '@/offline/familyState';
import { refresh } from '@/stores/family';
import { useScreenStore } from './useScreenStore';

const useSyncState = <Selected>(selector: (state: FamilyState) => Selected) =>
  useScreenStore(activeClient().family, selector);

/** Whether the server still lacks an edit to any of these records. */
export const usePending = (...ids: (string | null | undefined)[]): boolean =>
  useSyncState(({ pendingIds }) => ids.some((id) => id != null && pendingIds.has(id)));

export const useQueuedEdits = () => useSyncState(({ queued }) => queued);

export const useUnsentCount = () => useSyncState(({ queued }) => queued.length);

export const useRefusedEdits = () => useSyncState(({ refused }) => refused);

export const useConnection = () => useSyncState(({ connection }) => connection);

/** Whether nothing gets through, be it for the network, the server or this app's age. */
export const useIsCutOff = () =>
  useSyncState(({ connection }) => connection !== 'online' && connection !== 'paused');

/** Whether the server answers, but only when asked. */
export const useIsPolling = () =>
  useSyncState(({ polling, connection }) => polling && connection === 'online');

export const useLockedByServer = () => useSyncState(({ lockedByServer }) => lockedByServer);

export const useStorageFull = () => useSyncState(({ storageFull }) => storageFull);

/** The props of a pull-to-refresh control. */
export function useRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}

/** For the `loading` stage: why there is nothing to show yet, and a way to try again. */
export function useFirstLoad() {
  const error = useSyncState(({ loadError }) => loadError);
  const { refreshing, onRefresh } = useRefresh();
  return { error, retrying: refreshing, retry: onRefresh };
}
