import { useStore } from 'zustand';
import { activeClient } from '../offline/activeClient';
import type { DataClient } from '../offline/dataClient';
import type { SessionState } from '../offline/session';

export { canChooseServer } from '../offline/platform';
export type { Stage } from '../offline/session';

export const useSession = <Selected>(selector: (state: SessionState) => Selected): Selected =>
  useStore(activeClient().session, selector);

type Actions = Pick<
  DataClient,
  | 'register'
  | 'signIn'
  | 'signInWith'
  | 'createFamily'
  | 'joinFamily'
  | 'pair'
  | 'signOut'
  | 'eraseAccount'
  | 'setNotice'
  | 'setServerAddress'
>;

export const session: Actions = {
  register: (login) => activeClient().register(login),
  signIn: (login) => activeClient().signIn(login),
  signInWith: (credentials) => activeClient().signInWith(credentials),
  createFamily: (body) => activeClient().createFamily(body),
  joinFamily: (body) => activeClient().joinFamily(body),
  pair: (code) => activeClient().pair(code),
  signOut: () => activeClient().signOut(),
  eraseAccount: (notice) => activeClient().eraseAccount(notice),
  setNotice: (notice) => activeClient().setNotice(notice),
  setServerAddress: (text) => activeClient().setServerAddress(text),
};
