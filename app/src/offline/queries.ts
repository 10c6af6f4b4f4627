import { type EndpointName, endpoints, type Snapshot } from '@chores/core';
import { type InfiniteData, QueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { troubleOf } from '../api/errors';
import { readLeniently } from '../api/lenient';
import type { Clock } from './clock';
import { childAsked, withoutDeleted } from './deleted';
import type { FamilyState } from './familyState';
import { bestEffort, decode, type DeviceStorage, encode, removeAll } from './storage/rows';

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
        retry: (failures, error) => failures < 2 && troubleOf(error) === 'failing',
      },
    },
  });

const name = z.custom<EndpointName>((value) => typeof value === 'string' && value in endpoints);

const queryRow = z
  .object({ key: z.tuple([name, z.unknown(), z.boolean()]), at: z.number(), data: z.unknown() })
  .transform((row) => {
    const [endpoint, , paged] = row.key;
    const answer: z.ZodType = endpoints[endpoint].response;
    const pages = z.object({ pages: z.array(answer), pageParams: z.array(z.unknown()) });
    const read = readLeniently(paged ? pages : answer, row.data);
    return read && { ...row, data: read.value };
  });

const firstPages = ({ pages, pageParams }: InfiniteData<unknown>) => ({
  pages: pages.slice(0, MOST_PAGES_KEPT),
  pageParams: pageParams.slice(0, MOST_PAGES_KEPT),
});

/** The child that a query is the report of, if it is one. */
const reportedChild = (key: QueryKey) => (key[0] === 'getReport' ? childAsked(key) : undefined);

type List = {
  [Key in keyof Snapshot]: Snapshot[Key] extends unknown[] ? Key : never;
}[keyof Snapshot];

/** The lists whose changes can outdate a read. Any change can outdate one that is not named here. */
const FOLLOWS: Partial<Record<EndpointName, List[]>> = {
  getReport: [
    'children',
    'instances',
    'days',
    'entries',
    'daysOff',
    'badges',
    'redemptions',
    'piggyBanks',
    'offsets',
  ],
  listPoints: ['children', 'entries'],
  listPastTasks: ['tasks', 'instances'],
  listRedemptions: ['redemptions'],
  listProposals: ['proposals'],
  listAlerts: ['alerts'],
  listTimeZones: [],
  // These are also polled, since a point changes the family only by an SOS or by crossing a zone.
  getPosition: ['sosEvents', 'zones'],
  getRoute: ['sosEvents', 'zones'],
  getCareLink: ['alerts'],
};

/** Whether a list has changed for a child: in their own records, or in those that name no child. */
function changedFor(childId: string | undefined, list: List, old: Snapshot, next: Snapshot) {
  if (old[list] === next[list]) return false;
  if (!childId) return true;
  const owner = list === 'children' ? 'id' : 'childId';
  const [before, after] = [old, next].map((snapshot) =>
    (snapshot[list] as Record<string, unknown>[]).filter(
      (one) => (one[owner] ?? childId) === childId,
    ),
  ) as [unknown[], unknown[]];
  return before.length !== after.length || before.some((one, index) => one !== after[index]);
}

/** Fetches again what a change on the server may have outdated. What failed waits for Retry. */
export function followServer(queries: QueryClient, old: Snapshot, next: Snapshot): void {
  forgetLocations(queries, old, next);
  const inLists = (Object.keys(next) as List[]).some(
    (key) => Array.isArray(next[key]) && next[key] !== old[key],
  );
  // A change that shows in no list may be to a record that is too old for the snapshot.
  const all = !inLists || old.today !== next.today || next.version < old.version;
  void queries.invalidateQueries({
    predicate({ queryKey: [endpoint, input], state }) {
      if (state.data === undefined && state.error) return false;
      const lists = FOLLOWS[endpoint as EndpointName];
      const { id } = Object(input) as { id?: string };
      return all || !lists || lists.some((list) => changedFor(id, list, old, next));
    },
  });
}

const EMPTY_ANSWERS = { getRoute: { points: [] }, getPosition: { position: null } };

/** Drops the routes and position kept of a child whom anybody has cleared them for. */
function forgetLocations(queries: QueryClient, old: Snapshot, next: Snapshot): void {
  if (old.children === next.children) return;
  for (const { id, locationClearedAt } of old.children) {
    const child = next.children.find((one) => one.id === id);
    if (!child || child.locationClearedAt === locationClearedAt) continue;
    for (const [name, empty] of Object.entries(EMPTY_ANSWERS)) {
      for (const query of queries.getQueryCache().findAll({ queryKey: [name, { id }] })) {
        void query.cancel({ silent: true });
        // The client's `setQueryData` would leave the copy that is stored on the device.
        query.setData(empty);
      }
    }
  }
}

/** Changes whenever something that is kept may have been deleted, or have grown too old. */
const deletionsIn = ({ today, children }: Snapshot): string =>
  [today, ...children.map(({ id, locationClearedAt }) => id + locationClearedAt)].join();

interface PersistParts {
  queries: QueryClient;
  storage: DeviceStorage;
  family: StoreApi<FamilyState>;
  clock: Clock;
  ownerId: string;
}

/**
 * Loads an account's stored answers, and stores the latest ones until it is told to stop. Reports
 * are all kept, and each is read only when it is asked for, so a year of them slows no launch.
 * What the server has deleted is taken out at launch, and whenever the view shows a deletion.
 */
export function persistQueries({ queries, storage, family, clock, ownerId }: PersistParts) {
  const cache = queries.getQueryCache();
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
    for (const { key, row } of rows) {
      // Nothing could be taken out of it later.
      if (!row) bestEffort(removeAll(storage, key));
      if (stopped || !row || queries.getQueryData(row.key) !== undefined) continue;
      queries.setQueryData(row.key, row.data, { updatedAt: row.at });
    }
    return rows.map(({ key }) => key);
  }

  function remaining(key: QueryKey, data: unknown): unknown {
    const { view } = family.getState();
    return view ? withoutDeleted(key, data, view, clock.now()) : data;
  }

  /** Loads first, since another tab may have stored what this one has never seen. */
  async function dropDeleted(): Promise<void> {
    kept = [...new Set([...(await load(recent)), ...kept])];
    for (const query of stopped ? [] : cache.getAll()) {
      const { data, dataUpdatedAt: updatedAt } = query.state;
      const left = data && remaining(query.queryKey, data);
      if (left === data) continue;
      if (left) query.setData(left, { updatedAt, manual: false });
      else {
        cache.remove(query);
        bestEffort(removeAll(storage, recent + query.queryHash));
      }
    }
  }

  const stopFollowing = family.subscribe(({ view }, { view: old }) => {
    if (!view || view === old || (old && deletionsIn(old) === deletionsIn(view))) return;
    for (const { id } of old?.children ?? []) {
      if (!view.children.some((one) => one.id === id))
        bestEffort(removeAll(storage, reportsOf(id)));
    }
    bestEffort(dropDeleted());
  });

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

  const stopStoring = cache.subscribe((event) => {
    const { queryKey, queryHash, state } = event.query;
    const childId = reportedChild(queryKey);
    const key = (childId ? reportsOf(childId) : recent) + queryHash;
    if (childId && event.type === 'added') bestEffort(load(key));
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;

    const dropped = childId ? [] : keepRecent(key);
    // An answer can have been on its way during a deletion.
    const data = remaining(queryKey, queryKey[2] ? firstPages(state.data) : state.data);
    bestEffort(
      storage.update(key, () => ({
        ...Object.fromEntries(dropped.map((old) => [old, null])),
        [key]: data ? encode({ key: queryKey, at: state.dataUpdatedAt, data }) : null,
      })),
    );
  });

  return () => {
    stopped = true;
    stopFollowing();
    stopStoring();
    queries.clear();
  };
}
