import { DEGREE_M } from '@chores/core';
import type { ApiClient } from '../../src/client/apiClient';

export const HOME = { lat: 52.52, lng: 13.405 };

/** A place so many metres north and east of `HOME`. */
export const fromHome = (north: number, east = 0) => ({
  lat: HOME.lat + north / DEGREE_M,
  lng: HOME.lng + east / DEGREE_M / Math.cos((HOME.lat * Math.PI) / 180),
});

/** Traccar Client on a child's phone, set up with `secret`. */
export function careApp(url: string, secret: string) {
  const send = async (fields: Record<string, string | number>) => {
    const pairs = Object.entries({ id: secret, ...fields }).map(([key, one]) => [key, `${one}`]);
    const body = new URLSearchParams(pairs);
    const response = await fetch(`${url}/care/traccar`, { method: 'POST', body });
    await response.arrayBuffer();
    return response.status;
  };
  return {
    secret,
    send,
    /** Reports a position that is accurate to 10 m, unless `fields` say otherwise. */
    report: ({ lat, lng }: typeof HOME, at: string, fields: Record<string, string | number> = {}) =>
      send({ lat, lon: lng, timestamp: at, accuracy: 10, ...fields }),
  };
}

export async function linkCareApp(caregiver: ApiClient, child: { id: string }) {
  const { secret } = await caregiver.call('createCareLink', { id: child.id });
  return careApp(caregiver.url, secret);
}

export const homeZone = (child: { id: string }) => ({
  childId: child.id,
  name: 'Home',
  ...HOME,
  radiusM: 100,
  notifyEnter: true,
  notifyExit: true,
});
