import {
  DAY_MS,
  type EndpointName,
  endpoints,
  LIMITS,
  type LocationPoint,
  plusMs,
  type Snapshot,
} from '@chores/core';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

/** The fields by which a record of any list can name a child. */
interface Item {
  childId?: string | null;
  childIds?: string[] | null;
  type?: string;
  at?: string;
}

interface Answer extends Partial<InfiniteData<Answer>> {
  items?: Item[];
  points?: LocationPoint[];
  position?: LocationPoint | null;
}

/** The child that a read is about, if it is about one. */
export function childAsked([name, input]: QueryKey): string | undefined {
  const { id, query } = input as { id?: string; query?: { childId?: string } };
  return endpoints[name as EndpointName].path.startsWith('/children/:id') ? id : query?.childId;
}

/**
 * A kept answer less what the server has deleted since: all that names a child who is gone, zone
 * alerts that were cleared, and positions past their age. It goes by the shape of an answer, so
 * that it covers a new read too. Undefined when nothing is left, and `data` itself when all is.
 */
export function withoutDeleted(key: QueryKey, data: unknown, view: Snapshot, now: string): unknown {
  const children = new Map(view.children.map((child) => [child.id, child]));
  const isGone = (id?: string | null) => !!id && !children.has(id);
  const oldest = plusMs(now, -LIMITS.locationDays * DAY_MS);

  function isDeleted({ childId, childIds, type, at = '' }: Item): boolean {
    const clearedAt = children.get(childId ?? '')?.locationClearedAt;
    if (clearedAt && type?.startsWith('zone_') && at <= clearedAt) return true;
    return [childId, ...(childIds ?? [])].some(isGone);
  }
  const isOld = ({ at }: LocationPoint) => at < oldest;

  function trimmed(answer: Answer): Answer {
    const { pages, items, points, position } = answer;
    if (pages?.some((page) => trimmed(page) !== page)) {
      return { ...answer, pages: pages.map(trimmed) };
    }
    if (items?.some(isDeleted)) return { ...answer, items: items.filter((one) => !isDeleted(one)) };
    if (Array.isArray(points) && points.some(isOld)) {
      return { ...answer, points: points.filter((one) => !isOld(one)) };
    }
    return position && isOld(position) ? { ...answer, position: null } : answer;
  }

  return isGone(childAsked(key)) ? undefined : trimmed(data as Answer);
}
