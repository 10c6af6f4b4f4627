import { z } from 'zod';
import { day, id, instant, line, wholeNumber } from '../common/fields';
import { LIMITS } from '../common/limits';
import { patchOf } from '../common/patch';

const degrees = (label: string, most: number) => {
  const error = `${label} must be a number from -${most} to ${most}.`;
  return z.number(error).min(-most, error).max(most, error);
};

export const place = z.object({ lat: degrees('A latitude', 90), lng: degrees('A longitude', 180) });
export type Place = z.infer<typeof place>;

export const locationPoint = place.extend({
  accuracyM: z.number().nullable().describe('Null when the care app gave none.'),
  at: instant,
});
export type LocationPoint = z.infer<typeof locationPoint>;

export const zone = z.object({
  id,
  childId: id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  notifyEnter: z.boolean(),
  notifyExit: z.boolean(),
  inside: z.boolean().nullable().describe('Null until the first good point.'),
});
export type Zone = z.infer<typeof zone>;

export const zoneFields = z.object({
  name: line('The name', LIMITS.zoneName),
  ...place.shape,
  radiusM: wholeNumber('The radius in metres', LIMITS.zoneRadiusMin, LIMITS.zoneRadiusMax),
  notifyEnter: z.boolean('notifyEnter must be true or false.'),
  notifyExit: z.boolean('notifyExit must be true or false.'),
});
export const zoneInput = zoneFields.extend({ id: id.optional(), childId: id });
export const zonePatch = patchOf(zoneFields.shape);

export const routeQuery = z.object({
  date: day.optional().describe('In the family’s time zone. Today by default.'),
  detail: z
    .enum(['full', 'simplified'], 'The detail must be full or simplified.')
    .default('full')
    .describe(`Simplified keeps the shape in at most ${LIMITS.simplifiedRoutePoints} points.`),
});

export const NO_CARE_LINK = 'none';

const linkId = z
  .string()
  .max(64)
  .describe(`Names a link, and is no secret. “${NO_CARE_LINK}” where there is none.`);

export const shownCareLink = z.object({
  shownAs: linkId.optional().describe('The `linkId` that was shown. Another is refused.'),
});

export const newCareLink = z.object({
  linkId,
  secret: z.string().describe('Traccar Client’s device id, and OwnTracks’ password.'),
  traccarUrl: z.string().describe('A link that sets up Traccar Client.'),
  ownTracksUrl: z.string().describe('A link that sets up OwnTracks.'),
});
export type NewCareLink = z.infer<typeof newCareLink>;

export const careLinkStatus = z.object({
  linkId,
  state: z.enum(['none', 'waiting', 'connected']).describe('Connected from its first point on.'),
  serverUrl: z.string().describe('The address that set-up links give to a care app.'),
});
