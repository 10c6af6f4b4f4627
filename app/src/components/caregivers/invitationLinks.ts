import Constants from 'expo-constants';
import { Share } from 'react-native';
import { copyText } from '@/components/common';
import { isLoopback } from '@/hooks/usePublicAddress';

/** Opens the parent app in any browser. Null where the address would lead nobody else there. */
export const webLink = (server: string, code: string): string | null =>
  isLoopback(server) ? null : `${server}/app/join?code=${code}`;

/** A family's own server cannot be registered with the phone app, so its page hands over by this. */
export const appLink = (server: string, code: string): string =>
  `${String(Constants.expoConfig?.scheme)}://join?code=${encodeURIComponent(code)}&server=${encodeURIComponent(server)}`;

export async function shareInvitation(familyName: string, link: string | null, code: string) {
  const way = link ? `${link}\nOr enter` : 'enter';
  const message = `Join ${familyName} on ${Constants.expoConfig?.name}: ${way} the code ${code}. It works once.`;
  try {
    await Share.share({ message });
  } catch (error) {
    // Many browsers have no share sheet, and those that do report closing it as an error.
    const closed = error instanceof Error && error.name === 'AbortError';
    if (!closed) await copyText(message, 'Invitation copied. Paste it into a message.');
  }
}
