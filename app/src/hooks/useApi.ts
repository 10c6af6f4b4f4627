import type { EndpointName, Page } from '@chores/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { isTemporary, messageOf } from '@/api/errors';
import type {
  AnswerOf,
  AnyInput,
  InputArgs,
  InputOf,
  ItemOf,
  PagedName,
  ReadName,
} from '@/api/types';
import { activeClient } from '@/offline/activeClient';
import { queryKeyOf } from '@/offline/queries';

interface QueryOptions {
  enabled?: boolean;
  refetchInterval?: number;
}

/** The key and the request of a read, for react-query's own hooks. */
export const apiQuery = <Name extends ReadName>(name: Name, input: InputOf<Name>) => ({
  queryKey: queryKeyOf(name, input, false),
  queryFn: () => activeClient().call(name, input),
});

/** A read outside the snapshot. Its last answer stays readable offline, beside the error. */
export const useApiQuery = <Name extends ReadName>(
  name: Name,
  input: InputOf<Name>,
  options?: QueryOptions,
) => useQuery<AnswerOf<Name>>({ ...apiQuery(name, input), ...options });

export function usePagedQuery<Name extends PagedName>(
  name: Name,
  input: InputOf<Name>,
  options?: QueryOptions,
) {
  const { data, error, isPending, hasNextPage, isFetching, isFetchingNextPage, ...actions } =
    useInfiniteQuery({
      queryKey: queryKeyOf(name, input, true),
      queryFn: async ({ pageParam }) => {
        const cursor = pageParam ?? undefined;
        const { query, ...rest } = input as AnyInput;
        const paged = { ...rest, query: { ...query, cursor } } as InputOf<Name>;
        return (await activeClient().call(name, paged)) as Page<ItemOf<Name>>;
      },
      // Null, since undefined would not come back from storage as itself.
      initialPageParam: null as string | null,
      getNextPageParam: ({ next }) => next,
      ...options,
    });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  return {
    /** Undefined until there is a first answer. */
    items,
    error,
    isPending,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && !isFetching && actions.fetchNextPage()),
    refetch: () => void actions.refetch(),
  };
}

/**
 * A write that needs a connection. A second tap joins the call under way, and a retry after a
 * lost answer reuses its idempotency key, so neither does anything twice.
 */
export function useApiCall<Name extends EndpointName>(name: Name) {
  const [state, setState] = useState({ busy: false, error: null as string | null });
  const last = useRef<{ request: string; key: string; running?: Promise<AnswerOf<Name>> }>(null);

  async function send(input: InputOf<Name>, request: string, key: string) {
    const client = activeClient();
    setState({ busy: true, error: null });
    try {
      const answer = await client.call(name, input, key);
      await client.refresh();
      last.current = null;
      setState({ busy: false, error: null });
      return answer;
    } catch (error) {
      last.current = isTemporary(error) ? { request, key } : null;
      setState({ busy: false, error: messageOf(error) });
      throw error;
    }
  }

  /** Resolves once the view shows the result. */
  function run(...[input]: InputArgs<Name>): Promise<AnswerOf<Name>> {
    const request = JSON.stringify(input ?? {});
    const same = last.current?.request === request ? last.current : null;
    const key = same?.key ?? activeClient().newId();
    const running = same?.running ?? send(input as InputOf<Name>, request, key);
    last.current = { request, key, running };
    return running;
  }

  return {
    ...state,
    run,
    /** As `run`, for a screen that shows `error`: resolves to undefined in place of rejecting. */
    attempt: (...input: InputArgs<Name>) => run(...input).catch(() => undefined),
  };
}

/** `weekStart` is always a Monday, so that a week has one stored answer. */
export const reportQuery = (childId: string, weekStart: string) =>
  apiQuery('getReport', { id: childId, query: { week: weekStart } });
