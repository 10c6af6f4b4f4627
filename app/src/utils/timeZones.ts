import { comparable, type TimeZoneChoice } from '@chores/core';

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "New York" for America/New_York. */
export const zoneCity = (name: string): string =>
  name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ');

/** The zones that match every word, likeliest first. With no words, those on the device's time. */
export function findZones(zones: TimeZoneChoice[], search: string, now: string): TimeZoneChoice[] {
  const plain = (text: string) => comparable(text.replace(/[_/,.-]/g, ' '));
  const wanted = plain(search);
  const matches = ({ name, country, keywords, minutes }: TimeZoneChoice) => {
    if (!wanted) return minutes === -new Date(now).getTimezoneOffset();
    const text = ` ${plain(`${name} ${country} ${keywords}`)}`;
    return wanted.split(' ').every((word) => text.includes(` ${word}`));
  };
  const here = deviceTimeZone();
  const city = wanted || plain(zoneCity(here));
  const continent = (name: string) => name.split('/')[0];
  const rank = ({ name }: TimeZoneChoice) =>
    plain(zoneCity(name)).startsWith(city) ? 0 : continent(name) === continent(here) ? 1 : 2;
  return zones.filter(matches).sort((a, b) => rank(a) - rank(b));
}
