import { LIVE_NOT_A_MEMBER, liveMessage, type LiveMessage } from '@chores/core';
import type { Device } from './device';
import { backOff } from './worker';

export type ReceivedPush = Extract<LiveMessage, { type: 'push' }>;

export interface LiveListener {
  onMessage(message: LiveMessage): void;
  /** The socket had worked and has closed, or the server has turned the token away. */
  onLost(): void;
}

function read(text: string): LiveMessage | undefined {
  try {
    return liveMessage.parse(JSON.parse(text));
  } catch {
    // A newer server may send kinds of message that this app does not know.
    return undefined;
  }
}

export function createLive(device: Device, url: string, token: string, listener: LiveListener) {
  let hangUp: (() => void) | null = null;
  let heard = false;
  let failures = 0;

  function close(): void {
    hangUp?.();
    hangUp = null;
    heard = false;
  }

  function reopen(): void {
    close();
    hangUp = device.connect(url, JSON.stringify({ token }), {
      onMessage(text) {
        heard = true;
        failures = 0;
        const message = read(text);
        if (message) listener.onMessage(message);
      },
      onClose(code) {
        const lost = heard || code === LIVE_NOT_A_MEMBER;
        heard = false;
        hangUp = device.after(backOff(failures++, device), reopen);
        if (lost) listener.onLost();
      },
    });
  }

  return {
    close,
    /** For when the socket may have died without a word, as it does while a phone sleeps. */
    reopen,
    keepOpen() {
      if (!hangUp) reopen();
    },
  };
}
