import { MINUTE_MS, type Snapshot, wallClock } from '@chores/core';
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

    /** Call as a request for the snapshot starts, and give the result its `Date` header. */
    timeRequest() {
      const sentAt = device.now();
      return (date: string, { offsets, today }: Snapshot) => {
        const took = device.now() - sentAt;
        const gap = Date.parse(date) - device.now();
        // The app slept, or its clock was set, while the request was under way.
        if (Number.isNaN(gap) || took < 0 || took > TIMEOUT_MS) return;
        // A header that disagrees with the family's day is some proxy's time, not our server's.
        if (wallClock(offsets, new Date(date).toISOString()).day !== today) return;
        const wanted = Math.abs(gap) > MINUTE_MS ? gap : 0;
        if (Math.abs(wanted - correction) <= TIMEOUT_MS) return;
        correction = wanted;
        bestEffort(stored.save(wanted));
      };
    },
  };
}
