import { z } from 'zod';
import { createApi } from '../api/client';
import { isTemporary } from '../api/errors';
import type { Device } from './device';
import { decode, encode } from './storage/rows';
import { createWorker } from './worker';

const PREFIX = 'device/signOut/';

const endedSession = z.object({ address: z.string(), token: z.string() });

/** Sessions that have ended on this device. Each is kept until its server has ended it too. */
export function createSignOuts(device: Device) {
  const { storage, http } = device;

  const tell = ({ address, token }: z.infer<typeof endedSession>) =>
    createApi({ http, address: () => address, token })
      .call('signOut', {})
      .catch((error: unknown) => {
        if (isTemporary(error)) throw error;
      });

  const worker = createWorker(async () => {
    const told = [...(await storage.read(PREFIX))].map(async ([key, text]) => {
      const ended = decode(endedSession, text);
      if (ended) await tell(ended);
      await storage.update(key, () => ({ [key]: null }));
    });
    await Promise.all(told);
  }, device);

  return {
    send: () => void worker.run(),
    stop: worker.stop,
    async add(ended: z.infer<typeof endedSession>): Promise<void> {
      const key = PREFIX + device.newId();
      // With no room to keep it, one try is all that can be made.
      await storage
        .update(key, () => ({ [key]: encode(ended) }))
        .catch(() => void tell(ended).catch(() => {}));
      void worker.run();
    },
  };
}
