import { type ChildRequest, isUndecided, LIMITS } from '@chores/core';
import { usePagedQuery } from './useApi';
import { useFamily } from './useFamily';
import { newestFirst } from './useRewards';

const QUERIES = { redemptions: 'listRedemptions', proposals: 'listProposals' } as const;

export type RequestList = keyof typeof QUERIES;

/** The view has the latest, with unsent edits. The server is asked only if there may be more. */
function useList(list: RequestList, wanted: boolean) {
  const latest = useFamily((family): ChildRequest[] => family[list]);
  const full = latest.filter((request) => !isUndecided(request)).length >= LIMITS.pageSize;
  const older = usePagedQuery(QUERIES[list], {}, { enabled: wanted && full });
  return wanted ? [{ ...older, items: [...(older.items ?? []), ...latest] }] : [];
}

/** Every request in some lists, newest first, as the props of a PagedList. */
export function useRequests(wanted: readonly RequestList[]) {
  const lists = [
    ...useList('redemptions', wanted.includes('redemptions')),
    ...useList('proposals', wanted.includes('proposals')),
  ];
  const byId = new Map(lists.flatMap(({ items }) => items).map((one) => [one.id, one]));
  return {
    items: newestFirst([...byId.values()]),
    loading: lists.some(({ isLoadingMore }) => isLoadingMore),
    onRetry: lists.find(({ error }) => error)?.refetch,
    onEndReached: () => lists.forEach(({ loadMore }) => loadMore()),
  };
}
