import { isStale, type LocationPoint } from '@chores/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useApiQuery } from './useApi';
import { useFamily } from './useFamily';
import { usePending } from './useSync';
import { useNow } from './useTime';

const POLL_MS = 15_000;
/** While somebody waits for a care app's first point. */
const EAGER_POLL_MS = 3000;

/** Asks only while its screen is in view, and once the server can know the child. */
function useAsking(childId: string): boolean {
  const unsent = usePending(childId);
  return useIsFocused() && !unsent;
}

export const useZones = (childId: string) =>
  useFamily(({ zones }) => zones.filter((zone) => zone.childId === childId));

/** `position` is undefined until there is an answer, and null when the child has none. */
export function usePosition(childId: string) {
  const { data, error, refetch } = useApiQuery(
    'getPosition',
    { id: childId },
    { enabled: useAsking(childId), refetchInterval: POLL_MS },
  );
  const now = useNow();
  const point = data?.position;
  const stale = point ? isStale(point, now) : false;
  const position = useMemo(() => point && { ...point, stale }, [point, stale]);
  return { position, error, refetch };
}

/** A day's route, fetched again whenever `latest` is a new point. */
export function useRoute(childId: string, date: string, latest: LocationPoint | null) {
  const enabled = useAsking(childId);
  const { data, error, refetch } = useApiQuery(
    'getRoute',
    { id: childId, query: { date, detail: 'simplified' } },
    { enabled },
  );
  const latestAt = latest?.at;
  useEffect(() => {
    if (enabled && latestAt) void refetch({ cancelRefetch: false });
  }, [enabled, latestAt, refetch]);
  return { points: data?.points, error };
}

export function useCareLink(childId: string, { eager = false } = {}) {
  return useApiQuery(
    'getCareLink',
    { id: childId },
    { enabled: useAsking(childId), refetchInterval: eager ? EAGER_POLL_MS : POLL_MS },
  );
}

/** Where somebody has moved a map to. It is null until they do, and again for a new subject. */
export function useOwnView<View>(subject: string) {
  const [view, setView] = useState<View | null>(null);
  const [lastSubject, setLastSubject] = useState(subject);
  if (subject !== lastSubject) {
    setLastSubject(subject);
    setView(null);
  }
  return [view, setView] as const;
}
