import { type EndpointName, endpoints, Refusal } from '@chores/core';
import { type InfiniteData, type Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { bestEffort, decode, encode, removeAll } from './storage/rows';
import type { DeviceStorage } from './storage/types';

const MOST_QUERIES_KEPT = 60;
const MOST_PAGES_KEPT = 4;

export const queryKeyOf = (name: EndpointName, input: unknown, paged: boolean) =>
  [name, input ?? {}, paged] as const;

export const queriesPrefix = (ownerId: string) => `${ownerId}/query/`;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // A server on the home network can be there when the browser says that it is offline.
        networkMode: 'always',
        gcTime: Infinity,
        refetchOnWindowFocus: false,
        retry: (failures, error) => failures < 2 && error instanceof Refusal && error.status >= 500,
      },
    },
  });

const name = z.custom<EndpointName>((value) => typeof value === 'string' && value in endpoints);

const queryRow = z
  .object({ key: z.tuple([name, z.unknown(), z.boolean()]), at: z.number(), data: z.unknown() })
  .refine(({ key: [endpoint, , paged], data }) => {
    const answer: z.ZodType = endpoints[endpoint].response;
    const pages = z.object({ pages: z.array(answer), pageParams: z.array(z.unknown()) });
    return (paged ? pages : answer).safeParse(data).success;
  });

const firstPages = ({ pages, pageParams }: InfiniteData<unknown>) => ({
  pages: pages.slice(0, MOST_PAGES_KEPT),
  pageParams: pageParams.slice(0, MOST_PAGES_KEPT),
});

/** The child that a query is the report of, if it is one. */
function reportedChild({ queryKey: [endpoint, input] }: Pick<Query, 'queryKey'>): string | null {
  return endpoint === 'getReport' ? (input as { id: string }).id : null;
}

/** Takes a child's reports off this device, the stored ones too. */
export const forgetReports = (queries: QueryClient, childId: string): void =>
  queries.removeQueries({ predicate: (query) => reportedChild(query) === childId });

/**
 * Loads an account's stored answers, and stores the latest ones until it is told to stop. Reports
 * are all kept, and each is read only when it is asked for, so a year of them slows no launch.
 */
export function persistQueries(queries: QueryClient, storage: DeviceStorage, ownerId: string) {
  const recent = `${queriesPrefix(ownerId)}recent/`;
  const reportsOf = (childId: string) => `${queriesPrefix(ownerId)}report/${childId}/`;
  /** The keys under `recent`, the least recently fetched first. */
  let kept: string[] = [];
  let stopped = false;

  /** Resolves to the keys under a prefix, the least recently fetched first. */
  async function load(prefix: string): Promise<string[]> {
    const rows = [...(await storage.read(prefix))]
      .map(([key, text]) => ({ key, row: decode(queryRow, text) }))
      .sort((a, b) => (a.row?.at ?? 0) - (b.row?.at ?? 0));
    for (const { row } of rows) {
      if (stopped || !row || queries.getQueryData(row.key) !== undefined) continue;
      queries.setQueryData(row.key, row.data, { updatedAt: row.at });
    }
    return rows.map(({ key }) => key);
  }
  bestEffort(load(recent).then((keys) => (kept = [...new Set([...keys, ...kept])])));

  /** Returns the keys that this one pushes out. */
  function keepRecent(key: string): string[] {
    kept = [...kept.filter((other) => other !== key), key];
    const dropped = kept.splice(0, Math.max(0, kept.length - MOST_QUERIES_KEPT));
    queries.removeQueries({
      type: 'inactive',
      predicate: (query) => dropped.includes(recent + query.queryHash),
    });
    return dropped;
  }

  const unsubscribe = queries.getQueryCache().subscribe((event) => {
    const { queryKey, queryHash, state } = event.query;
    const childId = reportedChild(event.query);
    const key = (childId ? reportsOf(childId) : recent) + queryHash;
    if (childId && event.type === 'added') bestEffort(load(key));
    if (childId && event.type === 'removed') bestEffort(removeAll(storage, reportsOf(childId)));
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;

    const dropped = childId ? [] : keepRecent(key);
    const data: unknown = queryKey[2] ? firstPages(state.data) : state.data;
    bestEffort(
      storage.update(key, () => ({
        ...Object.fromEntries(dropped.map((old) => [old, null])),
        [key]: encode({ key: queryKey, at: state.dataUpdatedAt, data }),
      })),
    );
  });

  return () => {
    stopped = true;
    unsubscribe();
    queries.clear();
  };
}
