import { parse as parseForm } from 'node:querystring';
import { type LocationPoint, locationPoint } from '@chores/core';
import { z } from 'zod';

// Nothing here refuses: any answer but 200 would block a care app's queue. What cannot be read is
// left out, and an SOS counts without it.

/** What one post of a care app says. */
export interface CareReport {
  secret: string | undefined;
  point: LocationPoint | null;
  /** When its SOS button was pressed. */
  sosAt: string | null;
}

/** As seconds this would be the year 5138, and as milliseconds it is 1973. */
const LEAST_MILLISECONDS = 1e11;
const WITHOUT_ZONE = /^\d{4}-\d\d-\d\d[ T][\d:.]+$/;

const numeric = z.union([z.number(), z.string().trim().min(1).transform(Number).pipe(z.number())]);

const timestamp = z
  .union([
    numeric.transform((epoch) => (epoch < LEAST_MILLISECONDS ? epoch * 1000 : epoch)),
    z.string().transform((text) => Date.parse(WITHOUT_ZONE.test(text) ? `${text}Z` : text)),
  ])
  .pipe(z.number().min(1).lt(Date.UTC(10_000, 0)))
  .transform((ms) => new Date(ms).toISOString());

const record = z.record(z.string(), z.unknown()).catch({});
const read = <Value>(schema: z.ZodType<Value>, value: unknown) =>
  value == null ? undefined : schema.safeParse(value).data;

const pointOf = (lat: unknown, lng: unknown, accuracyM: number | null, at: string | undefined) =>
  read(locationPoint, { lat: read(numeric, lat), lng: read(numeric, lng), accuracyM, at }) ?? null;

function jsonIn(text: string): Record<string, unknown> {
  try {
    return record.parse(JSON.parse(text));
  } catch {
    return {};
  }
}

/** Traccar Client 9's JSON, under the names that its other versions use. */
function flattened(json: Record<string, unknown>): Record<string, unknown> {
  const location = record.parse(json.location);
  const { latitude: lat, longitude: lon, accuracy } = record.parse(location.coords);
  const alarm = record.parse(location.extras).alarm ?? location.alarm;
  return { id: json.device_id, timestamp: location.timestamp, lat, lon, accuracy, alarm };
}

export function readTraccar(query: object, body: string, now: string): CareReport {
  const inBody = body.trimStart().startsWith('{') ? flattened(jsonIn(body)) : parseForm(body);
  const given = Object.entries(inBody).filter(([, value]) => value !== undefined);
  const fields: Record<string, unknown> = { ...query, ...Object.fromEntries(given) };
  const text = (value: unknown) => (typeof value === 'string' ? value.trim() : undefined);

  const [lat, lng] = text(fields.location)?.split(',') ?? [fields.lat, fields.lon];
  const accuracy = read(numeric, fields.accuracy) ?? -1;
  const at = (fields.timestamp ?? '') === '' ? now : read(timestamp, fields.timestamp);
  return {
    secret: text(fields.id ?? fields.deviceid),
    point: pointOf(lat, lng, accuracy < 0 ? null : accuracy, at),
    sosAt: text(fields.alarm)?.toLowerCase() === 'sos' ? (at ?? now) : null,
  };
}

export function readOwnTracks(authorization: string | undefined, body: string): CareReport {
  const encoded = /^Basic +(\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
  const { _type, lat, lon, acc, tst } = jsonIn(body);
  const accuracy = read(numeric, acc) ?? 0;
  const point = pointOf(lat, lon, accuracy > 0 ? accuracy : null, read(timestamp, tst));
  return {
    secret: /:(.*)/.exec(Buffer.from(encoded, 'base64').toString())?.[1]?.trim(),
    point: _type === 'location' ? point : null,
    sosAt: null,
  };
}
