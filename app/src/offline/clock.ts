import { MINUTE_MS } from '@chores/core';
import { z } from 'zod';
import { TIMEOUT_MS } from '../api/client';
import type { Device } from './device';
import { bestEffort, setting } from './storage/rows';

export type Clock = ReturnType<typeof createClock>;

/** The device's time, corrected by the server's when the two are more than a minute apart. */
export function createClock(device: Pick<Device, 'now' | 'storage'>) {
  const stored = setting(device.storage, 'device/clock', z.number());
  let correction = 0;

  return {
    now: () => new Date(device.now() + correction).toISOString(),

    async load() {
      correction = (await stored.load()) ?? 0;
    },

    timeRequest() {
      const sentAt = device.now();
      return (date: string) => {
        const took = device.now() - sentAt;
        const gap = Date.parse(date) - device.now();
        // The app slept, or its clock was set, while the request was under way.
        if (Number.isNaN(gap) || took < 0 || took > TIMEOUT_MS) return;
        const wanted = Math.abs(gap) > MINUTE_MS ? gap : 0;
        if (Math.abs(wanted - correction) <= TIMEOUT_MS) return;
        correction = wanted;
        bestEffort(stored.save(wanted));
      };
    },
  };
}
