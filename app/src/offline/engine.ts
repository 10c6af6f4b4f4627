import {
  changeId,
  type CommandName,
  isOutOfDate,
  MINUTE_MS,
  noFamily,
  prepareEdit,
  type Snapshot,
} from '@chores/core';
import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { type Api, createApi, parseRequest } from '../api/client';
import { hasCode, messageOf, NoConnection, type Trouble, troubleOf } from '../api/errors';
import type { Clock } from './clock';
import type { Device } from './device';
import { createPresenter, type FamilyState } from './familyState';
import { fetchSnapshot } from './fetchSnapshot';
import { createJournal } from './journal';
import { createLive, type ReceivedPush } from './live';
import { createSender } from './sender';
import { bestEffort, setting } from './storage/rows';
import { createWorker } from './worker';

const POLL_MS = MINUTE_MS;
const POLL_WITHOUT_SOCKET_MS = 2500;
const BEAT_MS = 1000;

/** The longest wait of each job before it tries again. */
const LONGEST_WAIT_MS = { fetch: 15_000, urgent: 3000, ordinary: 30_000 };
type Job = keyof typeof LONGEST_WAIT_MS;

export interface EngineParts {
  device: Device;
  clock: Clock;
  address: string;
  token: string;
  /** The account or, in the child app, the child. */
  ownerId: string;
  store: StoreApi<FamilyState>;
  onSignedOut(): void;
  onNoFamily(hadFamily: boolean): void;
  onPush(push: ReceivedPush): void;
  /** The server's own state has changed. */
  onSnapshot(old: Snapshot, next: Snapshot): void;
  onReconnected(): void;
}

export type Engine = ReturnType<typeof createEngine>;

/** Keeps one signed-in person's view, outbox and connection going until it is stopped. */
export function createEngine(parts: EngineParts) {
  const { device, clock, address, token, store } = parts;
  let stopped = false;
  let familyConfirmed = false;
  let fetchedAt = device.now();
  let fetchedOnce = false;
  let stopBeat: (() => void) | undefined;
  let stopWatching: (() => void) | undefined;
  /** What went wrong in the latest fetch, and in the latest tries of each lane. */
  const troubles: Record<Job, Trouble | null> = { fetch: null, urgent: null, ordinary: null };

  let snapshot: Snapshot | undefined;
  const journal = createJournal(device, parts.ownerId, () => {
    const old = snapshot;
    snapshot = journal.state().cache?.snapshot;
    show();
    if (old && snapshot && old !== snapshot && !stopped) parts.onSnapshot(old, snapshot);
    for (const lane of lanes) lane.nudge();
  });
  const present = createPresenter(journal);
  function show(): void {
    const trouble = troubles.fetch ?? troubles.urgent ?? troubles.ordinary;
    if (!stopped) store.setState((old) => present(old, clock.now(), trouble));
  }

  function setTrouble(job: Job, trouble: Trouble | null): void {
    if (troubles[job] === trouble) return;
    troubles[job] = trouble;
    show();
  }

  /**
   * One route's failure says little about the rest, so it only prompts a fetch, which decides
   * whether the server is there. Otherwise a failing read would end and restore the connection,
   * and so be made again, without end.
   */
  async function watched<Answer>(request: Promise<Answer>): Promise<Answer> {
    try {
      const answer = await request;
      if (troubles.fetch === 'offline') void fetcher.run();
      return answer;
    } catch (error) {
      if (error instanceof NoConnection) familyConfirmed = false;
      if (troubleOf(error)) fetcher.nudge();
      if (!stopped && hasCode(error, 'not_signed_in')) parts.onSignedOut();
      throw error;
    }
  }

  const direct = createApi({ http: device.http, address: () => address, token });
  const api: Api = {
    call: (name, input, key, at) => watched(direct.call(name, input, key, at)),
    async snapshot(keys, etag) {
      const correctClock = clock.timeRequest();
      const reply = await direct.snapshot(keys, etag);
      const current = reply.answer?.value ?? journal.state().cache?.snapshot;
      if (current) correctClock(reply.date, current);
      return stopped ? { ...reply, answer: null } : reply;
    },
  };

  const live = createLive(device, `${address.replace(/^http/, 'ws')}/live`, token, {
    onMessage(message) {
      if (message.type === 'push') parts.onPush(message);
      else if (message.version !== snapshot?.version || troubles.fetch) void fetcher.run();
    },
    onLost() {
      familyConfirmed = false;
      void fetcher.run();
    },
    onBroken(polling) {
      if (polling !== store.getState().polling) store.setState({ polling });
    },
  });

  async function leaveFamily(): Promise<void> {
    const hadFamily = journal.state().cache !== null;
    live.close();
    parts.onNoFamily(hadFamily);
    await journal.change(() => ({ cache: null }));
  }

  const fetcher = createWorker(
    async () => {
      fetchedAt = device.now();
      const hadFailed = store.getState().loadError !== null;
      try {
        // This may be the later release that can fill the gaps.
        const whole = !fetchedOnce && journal.state().cache?.hasGaps === true;
        while (!(await fetchSnapshot(api, journal, whole)));
      } catch (error) {
        if (stopped) return;
        familyConfirmed = false;
        if (hasCode(error, 'not_signed_in')) return parts.onSignedOut();
        setTrouble('fetch', troubleOf(error));
        if (hasCode(error, 'no_family')) return leaveFamily();
        store.setState({ loadError: messageOf(error) });
        throw error;
      }
      if (stopped) return;
      familyConfirmed = fetchedOnce = true;
      live.keepOpen();
      if (hadFailed) {
        troubles.fetch = troubles.urgent = troubles.ordinary = null;
        store.setState({ loadError: null });
        parts.onReconnected();
        // The edits need not sit out their own back-off.
        for (const lane of lanes) void lane.run();
      }
      show();
    },
    device,
    LONGEST_WAIT_MS.fetch,
  );

  const drain = createSender({
    api,
    journal,
    refresh: fetcher.run,
    isFamilyConfirmed: () => familyConfirmed,
    isStopped: () => stopped,
    newId: device.newId,
  });
  const lanes = (['urgent', 'ordinary'] as const).map((lane) =>
    createWorker(
      async (failures) => {
        try {
          await drain(lane === 'urgent');
          setTrouble(lane, null);
        } catch (error) {
          // A single failure is mended before anybody could read about it.
          if (failures > 0) setTrouble(lane, troubleOf(error));
          throw error;
        }
      },
      device,
      LONGEST_WAIT_MS[lane],
    ),
  );

  /** Looks at the clock rather than setting long timers, which stand still while a phone sleeps. */
  function beat(): void {
    stopBeat = device.after(BEAT_MS, beat);
    live.replaceIfSilent();
    const { view } = store.getState();
    const outOfDate = view !== null && isOutOfDate(view, clock.now());
    if (outOfDate) show();
    const pollMs = live.isDeaf() ? POLL_WITHOUT_SOCKET_MS : POLL_MS;
    if (outOfDate || Math.abs(device.now() - fetchedAt) >= pollMs) fetcher.nudge();
  }

  const taps = new Mutex();

  return {
    api,
    refresh: fetcher.run,

    /** Resolves once what is stored is on show, without waiting for the server. */
    async start(): Promise<void> {
      await journal.load();
      if (stopped) return;
      stopWatching = device.storage.watch?.(() => bestEffort(journal.load()));
      if (journal.state().cache) live.keepOpen();
      beat();
    },

    /** Takes turns, so that a second tap is judged against the result of the first. */
    edit: (name: CommandName, input: unknown, replacedKey?: string) =>
      taps.runExclusive(async () => {
        show();
        const { view } = store.getState();
        if (!view || stopped) throw noFamily();
        const tapped = {
          name,
          input: parseRequest(name, input),
          key: device.newId(),
          at: clock.now(),
        };
        const edit = {
          ...prepareEdit(view, tapped).edit,
          familyId: view.family.id,
          state: 'queued' as const,
        };
        await journal.change(({ rows }) => ({
          put: [{ ...edit, order: (rows.at(-1)?.order ?? 0) + 1 }],
          remove: replacedKey ? [replacedKey] : [],
        }));
        return changeId(view.me.id, edit.key);
      }),

    allows(name: CommandName, input: unknown): boolean {
      const { view } = store.getState();
      try {
        return (
          !!view &&
          !!prepareEdit(view, {
            name,
            input: parseRequest(name, input),
            key: device.newId(),
            at: clock.now(),
          })
        );
      } catch {
        return false;
      }
    },

    dismiss: (key: string) =>
      journal.change(({ rows }) => ({
        remove: rows.some((row) => row.key === key && row.state === 'refused') ? [key] : [],
      })),

    /** After the app was in the background, or the network changed. */
    wake(): void {
      familyConfirmed = false;
      show();
      if (journal.state().cache) live.reopen();
      for (const worker of [fetcher, ...lanes]) void worker.run();
    },

    setting: <Schema extends z.ZodType>(name: string, schema: Schema) =>
      setting(device.storage, `${parts.ownerId}/setting/${name}`, schema),

    clearCache: () => journal.change(() => ({ cache: null })),

    stop(): void {
      stopped = true;
      stopBeat?.();
      stopWatching?.();
      live.close();
      for (const worker of [fetcher, ...lanes]) worker.stop();
    },
  };
}
