import { DAY_MS, isGoodPoint, placedZone, plusMs, wallClock, type Zone } from '@chores/core';
import { IconCircle, ListRow } from '@/components/common';
import { useFamily, useNow } from '@/hooks/data';
import { formatDate, formatTime, timeAgo } from '@/utils/dates';
import { formatDistance } from './distance';
import type { Scene } from './types';

/** "5 min ago", and the family's day and time once a day has passed. */
export function useAge(): (at: string) => string {
  const now = useNow();
  const offsets = useFamily((family) => family.offsets);
  return (at) => {
    if (plusMs(at, DAY_MS) > now) return timeAgo(at, Date.parse(now));
    const { day, time } = wallClock(offsets, at);
    return `${formatDate(day)}, ${formatTime(time)}`;
  };
}

interface PositionRowProps {
  child: Scene['child'];
  position: NonNullable<Scene['position']>;
  zones: Zone[];
}

export function PositionRow({ child, position, zones }: PositionRowProps) {
  const age = useAge()(position.at);
  const { stale, accuracyM } = position;
  const zone = isGoodPoint(position) && zones.find((one) => placedZone(one, position).inside);
  const details = [
    zone && `At ${zone.name}`,
    accuracyM === null && 'Accuracy unknown',
    accuracyM && `Within ${formatDistance(accuracyM)}`,
  ];
  return (
    <ListRow
      testID="position"
      title={stale ? `Last seen ${age}` : `${child.name} · ${age}`}
      titleTone={stale ? 'muted' : undefined}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        stale ? (
          <IconCircle icon="time" tone="neutral" />
        ) : (
          <IconCircle icon="location" color={child.color} />
        )
      }
    />
  );
}
