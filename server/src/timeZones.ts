import {
  DAY_MS,
  invalid,
  MINUTE_MS,
  type Offset,
  TIME_ZONE_ERROR,
  type TimeZoneChoice,
} from '@chores/core';
import { tzOffset } from '@date-fns/tz';
import { rawTimeZones } from '@vvo/tzdb';

const WEEK_MS = 7 * DAY_MS;
const known = new Map<string, Offset[]>();

/** The zone's name as the zone database spells it. */
export function realTimeZone(timeZone: string): string {
  try {
    const spelled = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    // Intl also swaps current names for old ones, such as Asia/Kolkata for Asia/Calcutta.
    return spelled.toLowerCase() === timeZone.toLowerCase() ? spelled : timeZone;
  } catch {
    throw invalid({ timeZone: TIME_ZONE_ERROR });
  }
}

/** Finds each clock change to the minute: some fall on half hours, which `tzScan` rounds. */
function scan(timeZone: string, start: number, end: number): Offset[] {
  const at = (ms: number) => ({
    from: new Date(ms).toISOString(),
    minutes: tzOffset(timeZone, new Date(ms)),
  });
  const offsets = [at(start)];
  for (let week = start; week < end; week += WEEK_MS) {
    const { minutes } = at(week);
    let [before, after] = [week, week + WEEK_MS];
    if (at(after).minutes === minutes) continue;
    while (after - before > MINUTE_MS) {
      const middle = before + Math.floor((after - before) / MINUTE_MS / 2) * MINUTE_MS;
      if (at(middle).minutes === minutes) before = middle;
      else after = middle;
    }
    offsets.push(at(after));
  }
  return offsets;
}

/** A zone's offsets from the year of `since` to the end of the year after `until`. */
export function offsetsOf(timeZone: string, since: string, until: string): Offset[] {
  const [first, last] = [Number(since.slice(0, 4)), Number(until.slice(0, 4))];
  const key = `${timeZone.toLowerCase()} ${first} ${last}`;
  const offsets = known.get(key) ?? scan(timeZone, Date.UTC(first, 0, -1), Date.UTC(last + 2, 0));
  known.set(key, offsets);
  return offsets;
}

export const familyOffsets = (family: { timeZone: string; firstDay: string; today: string }) =>
  offsetsOf(family.timeZone, family.firstDay, family.today);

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
