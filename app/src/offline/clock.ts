import { type Snapshot, wallClock } from '@chores/core';
import { z } from 'zod';
import { TIMEOUT_MS } from '../api/client';
import type { Device } from './device';
import { bestEffort, setting } from './storage/rows';

/** A `Date` header leaves out the fraction of its second. */
const SECOND_MS = 1000;

export type Clock = ReturnType<typeof createClock>;

/** The device's time, corrected by the server's when the two are about two seconds apart or more. */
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
      return (date: string, { offsets, today }: Pick<Snapshot, 'offsets' | 'today'>) => {
        // The header was written at some time during the request, so the true gap is between these.
        const least = Date.parse(date) - device.now();
        const most = Date.parse(date) + SECOND_MS - sentAt;
        const fits = (gap: number) => gap >= least - SECOND_MS && gap <= most;
        const took = device.now() - sentAt;
        // The app slept, or its clock was set, while the request was under way.
        if (Number.isNaN(least) || took < 0 || took > TIMEOUT_MS || fits(correction)) return;
        // A header that disagrees with the family's day is some proxy's time, not our server's.
        if (wallClock(offsets, new Date(date).toISOString()).day !== today) return;
        correction = fits(0) ? 0 : least;
        bestEffort(stored.save(correction));
      };
    },
  };
}
