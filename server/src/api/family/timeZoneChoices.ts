import type { TimeZoneChoice } from '@chores/core';
import { tzOffset } from '@date-fns/tz';
import { rawTimeZones } from '@vvo/tzdb';

/** The zones that this Node knows, with the places by which people look for them. */
export const timeZoneChoices = (now: string): TimeZoneChoice[] =>
  rawTimeZones
    .map(({ name, countryName, alternativeName, abbreviation, mainCities, group }) => ({
      name,
      country: countryName,
      minutes: tzOffset(name, new Date(now)),
      keywords: [...mainCities, alternativeName, abbreviation, ...group].join(' '),
    }))
    .filter(({ minutes }) => Number.isFinite(minutes))
    .sort((a, b) => a.minutes - b.minutes || a.name.localeCompare(b.name));
