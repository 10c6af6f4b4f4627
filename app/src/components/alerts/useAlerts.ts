import { type Alert, isMarkedBy, LIMITS } from '@chores/core';
import { useMemo } from 'react';
import { useFamily, usePagedQuery, useQueuedEdits } from '@/hooks/data';

export const newestFirst = (a: Alert, b: Alert): number =>
  b.at.localeCompare(a.at) || b.seq - a.seq;

/** The snapshot's alerts and, where it may have left some out, older ones from the server. */
export function useAlerts() {
  const recent = useFamily(({ alerts }) => alerts);
  const hasOlder = recent.filter(({ undecided }) => !undecided).length >= LIMITS.pageSize;
  const pages = usePagedQuery('listAlerts', {}, { enabled: hasOlder });
  const queued = useQueuedEdits();

  const alerts = useMemo(() => {
    const known = new Set(recent.map(({ id }) => id));
    const marks = queued.flatMap((one) => (one.name === 'markAlertsRead' ? [one.input.body] : []));
    // The snapshot has every undecided alert, so one that only a stored page has was withdrawn.
    const older = (hasOlder ? (pages.items ?? []) : [])
      .filter(({ id, undecided }) => !undecided && !known.has(id))
      .map((one) => (marks.some((mark) => isMarkedBy(mark, one)) ? { ...one, read: true } : one));
    return [...recent, ...older].sort(newestFirst);
  }, [recent, hasOlder, pages.items, queued]);

  const incomplete = hasOlder && (pages.items === undefined || pages.hasMore);
  return {
    alerts,
    loading: hasOlder && (pages.isPending || pages.isLoadingMore),
    loadMore: pages.loadMore,
    retry: incomplete && pages.error ? pages.refetch : undefined,
  };
}
