import Constants from 'expo-constants';
import { Share } from 'react-native';
import { copyText } from '@/components/common';

/** Opens the parent app in any browser, so it also works for somebody who has installed nothing. */
export const webLink = (server: string, code: string): string => `${server}/app/join?code=${code}`;

/** A family's own server cannot be registered with the phone app, so its page hands over by this. */
export const appLink = (server: string, code: string): string =>
  `${String(Constants.expoConfig?.scheme)}://join?code=${encodeURIComponent(code)}&server=${encodeURIComponent(server)}`;

export async function shareInvitation(familyName: string, server: string, code: string) {
  const message = `Join ${familyName} on ${Constants.expoConfig?.name}: ${webLink(server, code)}\nOr enter the code ${code}. It works once.`;
  try {
    await Share.share({ message });
  } catch (error) {
    // Many browsers have no share sheet, and those that do report closing it as an error.
    const closed = error instanceof Error && error.name === 'AbortError';
    if (!closed) await copyText(message, 'Invitation copied. Paste it into a message.');
  }
}
