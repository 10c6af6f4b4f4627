import { useSession } from '@/stores/session';
import { useFamily } from './useFamily';

/** On a phone, such an address means the phone itself. */
export const isLoopback = (url: string): boolean =>
  /^https?:\/\/(([^/:]+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:|$)/i.test(url);

/** The server's address as it is given to other devices. */
export function usePublicAddress(): string {
  const own = useSession((state) => state.serverAddress);
  return useFamily(({ capabilities }) => capabilities.publicUrl) ?? own;
}
