import { comparable, type Offset, offsetAt, type TimeZoneChoice } from '@chores/core';

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

const deviceOffset = (at: string): number => -new Date(at).getTimezoneOffset();

/** "New York" for America/New_York. */
export const zoneCity = (name: string): string =>
  name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ');

/** "Berlin time" when the device's clock showed another time than the family's, or else null. */
export const familyTimeLabel = (
  { family, offsets }: { family: { timeZone: string }; offsets: readonly Offset[] },
  at: string,
): string | null =>
  offsetAt(offsets, at) === deviceOffset(at) ? null : `${zoneCity(family.timeZone)} time`;

/** The zones that match every word, a zone's own city first. With no words, the device's. */
export function findZones(zones: TimeZoneChoice[], search: string, now: string): TimeZoneChoice[] {
  const plain = (text: string) => comparable(text.replace(/[_/,.-]/g, ' '));
  const wanted = plain(search);
  const matches = ({ name, country, keywords, minutes }: TimeZoneChoice) => {
    if (!wanted) return minutes === deviceOffset(now);
    const text = ` ${plain(`${name} ${country} ${keywords}`)}`;
    return wanted.split(' ').every((word) => text.includes(` ${word}`));
  };
  const city = wanted || plain(zoneCity(deviceTimeZone()));
  const rank = ({ name }: TimeZoneChoice) => Number(!plain(zoneCity(name)).startsWith(city));
  return zones.filter(matches).sort((a, b) => rank(a) - rank(b));
}
