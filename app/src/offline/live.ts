import { LIVE_BEAT_MS, LIVE_NOT_A_MEMBER, liveMessage, type LiveMessage } from '@chores/core';
import { readLeniently } from '../api/lenient';
import type { Device } from './device';
import { backOff } from './worker';

/** A socket that has missed a beat by this much, or takes as long to open, is given up. */
const SILENCE_MS = LIVE_BEAT_MS + 2000;

export type ReceivedPush = Extract<LiveMessage, { type: 'push' }>;

export interface LiveListener {
  onMessage(message: LiveMessage): void;
  /** The socket had worked and has closed, or the server has turned the token away. */
  onLost(): void;
  /** Whether the latest socket has failed, with none that works since. */
  onBroken(broken: boolean): void;
}

function read(text: string): LiveMessage | undefined {
  try {
    const { value, hasGaps } = readLeniently(liveMessage, JSON.parse(text)) ?? {};
    // Leaving a record out of a difference would keep its outdated copy.
    return value?.type === 'changed' && hasGaps ? { ...value, difference: undefined } : value;
  } catch {
    return undefined;
  }
}

export function createLive(device: Device, url: string, token: string, listener: LiveListener) {
  let hangUp: (() => void) | null = null;
  /** When the socket was opened or last heard. Null while there is none. */
  let quietSince: number | null = null;
  let heard = false;
  let failures = 0;

  function close(): void {
    hangUp?.();
    hangUp = quietSince = null;
    heard = false;
  }

  function fail(turnedAway = false): void {
    const lost = heard || turnedAway;
    close();
    hangUp = device.after(backOff(failures++, device), reopen);
    // One that had worked gets a second chance first, as after a restart of the server.
    if (failures > 1) listener.onBroken(true);
    if (lost) listener.onLost();
  }

  function reopen(): void {
    close();
    quietSince = device.now();
    hangUp = device.connect(url, JSON.stringify({ token }), {
      onMessage(text) {
        if (!heard) listener.onBroken(false);
        heard = true;
        failures = 0;
        quietSince = device.now();
        const message = read(text);
        if (message) listener.onMessage(message);
      },
      onClose: (code) => fail(code === LIVE_NOT_A_MEMBER),
    });
  }

  return {
    close,
    /** For when the socket may have died without a word, as it does while a phone sleeps. */
    reopen,
    keepOpen() {
      if (!hangUp) reopen();
    },
    /** Whether a change would be missed, because a socket is wanted and none has spoken. */
    isDeaf: () => hangUp !== null && !heard,
    replaceIfSilent() {
      if (quietSince !== null && Math.abs(device.now() - quietSince) > SILENCE_MS) fail();
    },
  };
}
