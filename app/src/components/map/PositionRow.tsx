import { isGoodPoint, placedZone, type Zone } from '@chores/core';
import { IconCircle, ListRow } from '@/components/common';
import { formatDistance } from './distance';
import type { Scene } from './types';
import { useAge } from './useAge';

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
