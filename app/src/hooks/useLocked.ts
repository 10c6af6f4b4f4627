import { useStore } from 'zustand';
import { activeClient } from '../offline/activeClient';

/** Whether the subscription has expired, which makes the family read-only. False outside a family. */
export const useLocked = (): boolean =>
  useStore(activeClient().family, ({ view }) => view?.family.subStatus === 'expired');
