import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from './clock';
import type { Device } from './device';
import { createEngine, type Engine } from './engine';
import { type FamilyState, NO_FAMILY_STATE } from './familyState';
import { createJournal } from './journal';
import type { ReceivedPush } from './live';
import { isUnsent } from './outbox';
import { createQueryClient, followServer, persistQueries, queriesPrefix } from './queries';
import { bestEffort, decode, encode, removeAll, setting } from './storage/rows';

/** In the child app, `signedOut` is unpaired and `family` is paired. */
export type Stage = 'loading' | 'signedOut' | 'noFamily' | 'family';

export interface SessionState {
  /** At `family` there is always a view. */
  stage: Stage;
  /** Of the account that is signed in or, after a 401, was. */
  email: string | null;
  /** Why the person was signed out or has no family, when they did not ask for it. */
  notice: string | null;
  serverAddress: string;
  selectedChildId: string | null;
}

const credentials = z.object({
  token: z.string(),
  ownerId: z.string(),
  email: z.string().nullable(),
});
export type Credentials = z.infer<typeof credentials>;

const SIGNED_OUT = {
  parent: 'You were signed out. Sign in again, and any changes that are waiting will be sent.',
  child: 'This device is no longer paired. Ask a parent for a new code.',
};
const REMOVED = 'You are no longer in that family: you were removed, or it was deleted.';
const EDITS_LOST = 'Your changes that were waiting to be sent are gone too.';

const SOS_LOST = 'Your SOS may not have arrived. Call a parent, or ask an adult near you.';

const isSos = ({ name }: { name: string | null }) => name === 'sendSos';

/** An SOS that outlived its pairing would ring days after the need has passed. */
const abandonSos = (device: Device, childId: string) =>
  createJournal(device, childId, () => {}).change(({ rows }) => ({
    put: rows
      .filter(isUnsent)
      .filter(isSos)
      .map((row) => ({ ...row, state: 'refused', error: { code: 'unpaired', message: SOS_LOST } })),
  }));

/** Starts and stops an engine as people sign in and out, and says which stage the app is at. */
export function createSession(device: Device, clock: Clock, onPush: (push: ReceivedPush) => void) {
  const { storage, vault } = device;
  const queries = createQueryClient();
  const family: StoreApi<FamilyState> = createStore(() => NO_FAMILY_STATE);
  const session = createStore<SessionState>(() => ({
    stage: 'loading',
    email: null,
    notice: null,
    serverAddress: device.defaultAddress,
    selectedChildId: null,
  }));
  let active: (Credentials & { engine: Engine; stopQueries(): void }) | null = null;
  /** Outlives `active`: a 401 may end the session of a deleted account before it is erased. */
  let lastOwnerId: string | null = null;

  const selection = (ownerId: string) => setting(storage, `${ownerId}/child`, z.string());

  /** All that an account keeps about its family, beside the snapshot and the outbox. */
  async function forgetFamily(ownerId: string): Promise<void> {
    const prefixes = [queriesPrefix(ownerId), `${ownerId}/child`, `${ownerId}/setting/badges/`];
    await Promise.all(prefixes.map((prefix) => removeAll(storage, prefix)));
  }

  family.subscribe(({ view }, old) => {
    // The account has moved on to another family while this device was away.
    if (active && view && old.view && view.family.id !== old.view.family.id) {
      bestEffort(forgetFamily(active.ownerId));
      void queries.resetQueries();
    }
    const { selectedChildId: id } = session.getState();
    if (active && id && view && !view.children.some((child) => child.id === id)) {
      session.setState({ selectedChildId: null });
      bestEffort(removeAll(storage, `${active.ownerId}/child`));
    }
    if (view && !old.view) session.setState({ stage: 'family', notice: null });
    if (!view && session.getState().stage === 'family') bestEffort(followOtherTab());
  });

  const isTokenStored = async (token?: string) =>
    decode(credentials, await vault.read())?.token === token;

  /** Another tab has cleared the cache: it signed out, or the server will say why. */
  async function followOtherTab(): Promise<void> {
    session.setState({ stage: 'loading' });
    if (await isTokenStored(active?.token)) await active?.engine.refresh();
    else await end(null);
  }

  function stop(): void {
    active?.engine.stop();
    active?.stopQueries();
    active = null;
  }

  async function begin(given: Credentials): Promise<Engine> {
    stop();
    const { ownerId, token, email } = given;
    lastOwnerId = ownerId;
    const engine = createEngine({
      device,
      clock,
      token,
      ownerId,
      address: session.getState().serverAddress,
      store: family,
      onPush,
      onSnapshot: (old, next) => followServer(queries, old, next),
      onReconnected: () => void queries.invalidateQueries(),
      onSignedOut: () => bestEffort(end(SIGNED_OUT[device.app])),
      onNoFamily(hadFamily) {
        const notice = family.getState().queued.length > 0 ? `${REMOVED} ${EDITS_LOST}` : REMOVED;
        session.setState({ stage: 'noFamily', ...(hadFamily && { notice }) });
        queries.clear();
        bestEffort(forgetFamily(ownerId));
      },
    });
    const stopQueries = persistQueries({ queries, storage, family, clock, ownerId });
    active = { ...given, engine, stopQueries };
    session.setState({ email, notice: null, selectedChildId: await selection(ownerId).load() });
    await engine.start();
    return engine;
  }

  /** Drops the token and the cache. The outbox waits for the same account, unless it is erased. */
  async function end(notice: string | null, { erase = false } = {}): Promise<void> {
    const [ended, ownerId] = [active, lastOwnerId];
    const sosUnsent = family.getState().queued.some(isSos);
    stop();
    session.setState({
      stage: 'signedOut',
      notice: sosUnsent ? [SOS_LOST, notice].join(' ').trim() : notice,
      ...((erase || !notice) && { email: null }),
    });
    family.setState(NO_FAMILY_STATE);
    if (ended) {
      // Another tab may have signed in again since.
      if (await isTokenStored(ended.token)) await vault.write(null);
      await ended.engine.clearCache();
    }
    if (ownerId) await (erase ? removeAll(storage, `${ownerId}/`) : forgetFamily(ownerId));
  }

  return {
    session,
    family,
    queries,
    engine: () => active?.engine ?? null,
    token: () => active?.token,
    end,
    stop,

    async resume(): Promise<void> {
      const stored = decode(credentials, await vault.read());
      if (stored) void (await begin(stored)).refresh();
      else session.setState({ stage: 'signedOut' });
    },

    /** Resolves once the next stage is known, so that a form can show its spinner until then. */
    async open(given: Credentials): Promise<void> {
      // Before the token is stored, or a crash or another tab could still send one with it.
      if (device.app === 'child') await abandonSos(device, given.ownerId);
      await vault.write(encode(given));
      const engine = await begin(given);
      await engine.refresh();
      if (active?.engine === engine && session.getState().stage === 'signedOut') {
        session.setState({ stage: 'loading' });
      }
    },

    selectChild(selectedChildId: string): void {
      session.setState({ selectedChildId });
      if (active) bestEffort(selection(active.ownerId).save(selectedChildId));
    },
  };
}
