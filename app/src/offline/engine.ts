import {
  changeId,
  type CommandName,
  type Difference,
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
import { createJournal } from './journal';
import { createLive, type ReceivedPush } from './live';
import { type EditRow, needsSending } from './outbox';
import { createReceiver } from './receiver';
import { createSender, isUrgent } from './sender';
import { bestEffort, setting } from './storage/rows';
import { createWorker } from './worker';

const POLL_MS = MINUTE_MS;
const POLL_WITHOUT_SOCKET_MS = 2500;
const BEAT_MS = 1000;
/** How long the live connection has to bring an accepted edit, before it is fetched. */
const DIFFERENCE_DUE_MS = 1500;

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
  const { present, onOwnEdits } = createPresenter(journal);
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
  const api: Pick<Api, 'call'> = {
    call: (name, input, key) => watched(direct.call(name, input, key)),
  };
  const isStopped = () => stopped;
  const receiver = createReceiver({ api: direct, journal, clock, isStopped, onOwnEdits });

  /** The changes that a batch on its way will make. They are stored together once it is over. */
  const backlog = new Set<string>();
  let announced: number | undefined;

  /** Stores what the live connection has brought, and fetches what it has only announced. */
  async function catchUp(): Promise<void> {
    const version = announced;
    announced = undefined;
    const complete = await receiver.storeHeard().catch(() => false);
    if (!complete || (version !== undefined && version !== snapshot?.version)) void fetcher.run();
  }

  function onChanged(version: number, difference?: Difference): void {
    if (difference && familyConfirmed) {
      receiver.hear(difference);
      announced = undefined;
      if (!difference.changeIds.every((id) => backlog.has(id))) void catchUp();
    } else if (troubles.fetch) void fetcher.run();
    else {
      announced = version;
      if (backlog.size === 0) void catchUp();
    }
  }

  const live = createLive(device, `${address.replace(/^http/, 'ws')}/live`, token, {
    onMessage: (message) =>
      message.type === 'push'
        ? parts.onPush(message)
        : onChanged(message.version, message.difference),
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
    await journal.change(({ rows }) => ({ cache: null, remove: rows.map(({ key }) => key) }));
  }

  const fetcher = createWorker(
    async () => {
      fetchedAt = device.now();
      const hadFailed = store.getState().loadError !== null;
      try {
        await receiver.fetch();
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
      familyConfirmed = true;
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

  const awaitsEdits = () => journal.state().rows.some(({ state }) => state === 'sent');

  async function deliver(batch: EditRow[], send: () => Promise<void>): Promise<void> {
    const memberId = snapshot?.me.id ?? '';
    const ids = batch.length > 1 ? batch.map(({ key }) => changeId(memberId, key)) : [];
    for (const id of ids) backlog.add(id);
    await send().finally(async () => {
      for (const id of ids) backlog.delete(id);
      await catchUp();
    });
    if (awaitsEdits()) {
      if (live.isDeaf()) void fetcher.run();
      else device.after(DIFFERENCE_DUE_MS, () => awaitsEdits() && fetcher.nudge());
    }
    // A whole snapshot cannot be used if more edits leave while it is on its way.
    if (ids.length > 0 && !batch.some(isUrgent)) await fetcher.idle();
  }

  const drain = createSender({
    api,
    journal,
    deliver,
    isStopped,
    refresh: fetcher.run,
    isFamilyConfirmed: () => familyConfirmed,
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

  /** The edit as the outbox keeps it, or the Refusal that the server would give. */
  function prepare(name: CommandName, given: unknown) {
    const { view } = store.getState();
    if (!view || stopped) throw noFamily();
    const input = parseRequest(name, given);
    const { edit } = prepareEdit(view, { name, input, key: device.newId(), at: clock.now() });
    return { edit: { ...edit, familyId: view.family.id }, id: changeId(view.me.id, edit.key) };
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
        const { view } = store.getState();
        if (view && isOutOfDate(view, clock.now())) show();
        const { edit, id } = prepare(name, input);
        await journal.change(({ rows }) => {
          // One that leaves at once is spared a second commit.
          const state = familyConfirmed && !rows.some(needsSending) ? 'tried' : 'queued';
          return {
            put: [{ ...edit, state, order: (rows.at(-1)?.order ?? 0) + 1 }],
            remove: replacedKey ? [replacedKey] : [],
          };
        });
        return id;
      }),

    allows(name: CommandName, input: unknown): boolean {
      try {
        prepare(name, input);
        return true;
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
