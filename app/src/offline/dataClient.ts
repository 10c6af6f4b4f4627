import {
  codeExpired,
  type CommandName,
  type EndpointName,
  notSignedIn,
  parseInput,
  refused,
  timeIn,
} from '@chores/core';
import { z } from 'zod';
import { createApi } from '../api/client';
import { Unconfirmed } from '../api/errors';
import { serverAddress } from '../api/serverAddress';
import type { AnswerOf, InputOf } from '../api/types';
import { createClock } from './clock';
import type { Device } from './device';
import type { ReceivedPush } from './live';
import { isRepeatable, isUnanswered, sendTwice } from './lostAnswers';
import { createSession } from './session';
import { createSignOuts } from './signOuts';
import { setting } from './storage/rows';

const STORAGE_ERROR =
  'The storage of this device could not be opened. Free up some space, or leave private browsing.';

type Login = { email: string; password: string; code?: string };

export type DataClient = ReturnType<typeof createDataClient>;

/** Everything that an app does with data, free of React and of any platform. */
export function createDataClient(device: Device) {
  const clock = createClock(device);
  const pushListeners = new Set<(push: ReceivedPush) => void>();
  const sessions = createSession(device, clock, (push) => {
    for (const listener of pushListeners) listener(push);
  });
  const { session, family, queries } = sessions;
  const storedAddress = setting(device.storage, 'device/server', serverAddress);
  const address = () => session.getState().serverAddress;
  const anonymous = createApi({ http: device.http, address });

  const signOuts = createSignOuts(device);

  function engine() {
    const running = sessions.engine();
    if (!running) throw notSignedIn();
    return running;
  }

  async function start(): Promise<void> {
    try {
      const [stored] = await Promise.all([storedAddress.load(), clock.load()]);
      if (stored) session.setState({ serverAddress: stored });
      await sessions.resume();
      signOuts.send();
    } catch {
      sessions.stop();
      family.setState({ loadError: STORAGE_ERROR });
    }
  }

  async function refresh(): Promise<boolean> {
    if (!sessions.engine() && session.getState().stage === 'loading') await start();
    return (await sessions.engine()?.refresh()) ?? false;
  }

  function call<Name extends EndpointName>(name: Name, input: InputOf<Name>, given?: string) {
    const api = sessions.engine()?.api ?? anonymous;
    const key = given ?? (isRepeatable(name) ? device.newId() : undefined);
    const send = () => api.call(name, input, key);
    return (isRepeatable(name) ? sendTwice(name, send) : send()) as Promise<AnswerOf<Name>>;
  }

  async function logIn(name: 'register' | 'signIn', login: Login): Promise<void> {
    const body = { ...login, deviceName: device.name };
    const { token, accountId } = await anonymous.call(name, { body });
    await sessions.open({ token, ownerId: accountId, email: login.email.trim() });
  }

  /** If an answer was lost, the snapshot shows whether the request worked all the same. */
  async function enterFamily(request: Promise<unknown>): Promise<void> {
    const before = family.getState().view?.family.id;
    const entered = () => family.getState().view?.family.id !== before;
    try {
      await request;
    } catch (error) {
      const checked = await refresh();
      if (checked && entered()) return;
      throw !checked && isUnanswered(error) ? new Unconfirmed() : error;
    }
    if (!(await refresh()) && session.getState().stage === 'noFamily') {
      session.setState({ stage: 'loading' });
    }
    engine().wake();
  }

  return {
    app: device.app,
    session,
    family,
    queries,
    start,
    stop(): void {
      sessions.stop();
      signOuts.stop();
    },
    wake(): void {
      sessions.engine()?.wake();
      signOuts.send();
    },
    refresh,
    call,
    newId: device.newId,
    selectChild: sessions.selectChild,

    now(): string {
      const { view } = family.getState();
      return view ? timeIn(view, clock.now()) : clock.now();
    },

    /** `replacedKey` names a refused edit, which is dismissed in the same step. */
    edit: async <Name extends CommandName>(
      name: Name,
      input: InputOf<Name>,
      replacedKey?: string,
    ) => engine().edit(name, input, replacedKey),

    /** Whether the rules would let an edit through, as far as this device can tell. */
    allows: (name: CommandName, input: unknown) => sessions.engine()?.allows(name, input) ?? false,

    /** A small value that this device keeps for whoever is signed in. */
    setting: <Schema extends z.ZodType>(name: string, schema: Schema) =>
      engine().setting(name, schema),

    /** The same for a value that must outlast signing in or out. */
    deviceSetting: <Schema extends z.ZodType>(name: string, schema: Schema) =>
      setting(device.storage, `device/${name}`, schema),

    dismiss: async (key: string) => engine().dismiss(key),

    onPush(listener: (push: ReceivedPush) => void): () => void {
      pushListeners.add(listener);
      return () => void pushListeners.delete(listener);
    },

    register: (login: Login) => logIn('register', login),
    signIn: (login: Login) => logIn('signIn', login),
    /** For any other route that answers with a token. */
    signInWith: sessions.open,

    createFamily: (body: InputOf<'createFamily'>['body']) =>
      enterFamily(call('createFamily', { body })),

    joinFamily: (body: { code: string; displayName: string }) =>
      enterFamily(call('redeemPairingCode', { body })),

    async pair(code: string): Promise<void> {
      const body = { code, deviceName: device.name };
      const answer = await anonymous.call('redeemPairingCode', { body });
      if (!('token' in answer)) throw codeExpired();
      await sessions.open({ token: answer.token, ownerId: answer.childId, email: null });
    },

    /** Works offline. Unsent edits stay on the device until the same account signs in again. */
    async signOut(): Promise<void> {
      const token = device.app === 'parent' && sessions.token();
      await Promise.all([sessions.end(null), token && signOuts.add({ address: address(), token })]);
    },

    /** After the account was deleted: signs out and removes its outbox too. */
    eraseAccount: (notice: string | null) => sessions.end(notice, { erase: true }),

    setNotice: (notice: string | null) => session.setState({ notice }),

    async setServerAddress(text: string): Promise<void> {
      const parsed = parseInput(z.object({ serverAddress }), { serverAddress: text });
      // A token must never be sent to any server but the one that issued it.
      if (sessions.engine()) throw refused('signed_in', 'Sign out before changing the server.');
      await storedAddress.save(parsed.serverAddress);
      session.setState(parsed);
    },
  };
}
