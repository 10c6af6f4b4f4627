import { changeId, MINUTE_MS, noFamily } from '@chores/core';
import type { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { type Api, createApi } from '../api/client';
import { hasCode, messageOf, NoConnection } from '../api/errors';
import type { EditName } from '../api/modules';
import type { Clock } from './clock';
import type { Device } from './device';
import { createPresenter, type FamilyState } from './familyState';
import { fetchSnapshot } from './fetchSnapshot';
import { takingTurns } from './inTurn';
import { createJournal } from './journal';
import { createLive, type ReceivedPush } from './live';
import { makeEdit } from './makeEdit';
import { createSender } from './sender';
import { bestEffort, setting } from './storage/rows';
import { isOutOfDate } from './view/passTime';
import { createWorker } from './worker';

const POLL_MS = MINUTE_MS;
const BEAT_MS = 1000;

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
}

export type Engine = ReturnType<typeof createEngine>;

/** Keeps one signed-in person's view, outbox and connection going until it is stopped. */
export function createEngine(parts: EngineParts) {
  const { device, clock, address, token, store } = parts;
  let stopped = false;
  let reachable = true;
  let familyConfirmed = false;
  let fetchedAt = device.now();
  let stopBeat: (() => void) | undefined;
  let stopWatching: (() => void) | undefined;

  const journal = createJournal(device.storage, parts.ownerId, () => {
    show();
    for (const lane of lanes) lane.nudge();
  });
  const present = createPresenter(journal);
  function show(): void {
    if (!stopped) store.setState((old) => present(old, clock.now(), reachable));
  }

  function setReachable(value: boolean): void {
    if (!value) familyConfirmed = false;
    if (reachable === value) return;
    reachable = value;
    show();
    // The fetch is what retries, so it has to learn of a failure that another call has met.
    if (value) void fetcher.run();
    else fetcher.nudge();
  }

  /** Learns from every request whether the server is there and still knows this token. */
  async function watched<Answer>(request: Promise<Answer>): Promise<Answer> {
    try {
      const answer = await request;
      setReachable(true);
      return answer;
    } catch (error) {
      if (error instanceof NoConnection) setReachable(false);
      if (hasCode(error, 'no_family')) setReachable(true);
      if (!stopped && hasCode(error, 'not_signed_in')) parts.onSignedOut();
      throw error;
    }
  }

  const direct = createApi({ http: device.http, address: () => address, token });
  const api: Api = {
    call: (name, input, key) => watched(direct.call(name, input, key)),
    async snapshot(keys, etag) {
      const correctClock = clock.timeRequest();
      const answer = await watched(direct.snapshot(keys, etag));
      const current = answer.snapshot ?? journal.state().cache?.snapshot;
      if (current) correctClock(answer.date, current);
      return stopped ? { ...answer, snapshot: null } : answer;
    },
  };

  const live = createLive(device, `${address.replace(/^http/, 'ws')}/live`, token, {
    onMessage: (message) => (message.type === 'push' ? parts.onPush(message) : void fetcher.run()),
    onLost() {
      familyConfirmed = false;
      void fetcher.run();
    },
  });

  async function leaveFamily(): Promise<void> {
    const hadFamily = journal.state().cache !== null;
    familyConfirmed = false;
    live.close();
    parts.onNoFamily(hadFamily);
    await journal.change(() => ({ cache: null }));
  }

  const fetcher = createWorker(async () => {
    fetchedAt = device.now();
    try {
      while (!(await fetchSnapshot(api, journal, device.newId)));
      if (stopped) return;
      familyConfirmed = true;
      // The server is back, so the edits need not sit out their own back-off.
      if (store.getState().loadError) for (const lane of lanes) void lane.run();
      store.setState({ loadError: null });
      show();
      live.keepOpen();
    } catch (error) {
      if (stopped) return;
      if (hasCode(error, 'no_family')) return leaveFamily();
      store.setState({ loadError: messageOf(error) });
      throw error;
    }
  }, device);

  const drain = createSender({
    api,
    journal,
    refresh: fetcher.run,
    isFamilyConfirmed: () => familyConfirmed,
    isStopped: () => stopped,
  });
  const lanes = [true, false].map((urgent) => createWorker(() => drain(urgent), device));

  /** Looks at the clock rather than setting long timers, which stand still while a phone sleeps. */
  function beat(): void {
    stopBeat = device.after(BEAT_MS, beat);
    const { view } = store.getState();
    const outOfDate = view !== null && isOutOfDate(view, clock.now());
    if (outOfDate) show();
    if (outOfDate || Math.abs(device.now() - fetchedAt) >= POLL_MS) fetcher.nudge();
  }

  const inTurn = takingTurns();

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
    edit: (name: EditName, input: unknown, replacedKey?: string) =>
      inTurn(async () => {
        show();
        const { view } = store.getState();
        if (!view || stopped) throw noFamily();
        const edit = makeEdit(view, { name, input, key: device.newId(), at: clock.now() });
        await journal.change((rows) => ({
          put: [{ ...edit, order: (rows.at(-1)?.order ?? 0) + 1 }],
          remove: replacedKey ? [replacedKey] : [],
        }));
        return changeId(view.me.id, edit.key);
      }),

    dismiss: (key: string) =>
      journal.change((rows) => ({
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
