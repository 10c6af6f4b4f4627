import { type Child, isGoodPoint, placedZone, type SosEvent, type Zone } from '@chores/core';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconCircle, ListCard, ListRow } from '@/components/common';
import { useFamily } from '@/hooks/useFamily';
import { useRoute, useZones } from '@/hooks/useLocation';
import { useAge } from '@/hooks/useTime';
import type { Area, Scene } from '@/utils/map';
import { formatDistance } from '@/utils/text';
import { AnyMap } from './AnyMap';
import { RouteRow } from './RouteRow';

interface PositionRowProps {
  child: Scene['child'];
  position: NonNullable<Scene['position']>;
  zones: Zone[];
}

function PositionRow({ child, position, zones }: PositionRowProps) {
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

/** An SOS can carry a position from long before it, which must not pass for where the child was. */
function SosRow({ sos }: { sos: SosEvent }) {
  const ageOf = useAge();
  return (
    <ListRow
      testID="sos-position"
      title={`SOS · ${ageOf(sos.at)}`}
      titleTone="danger"
      subtitle={
        sos.positionAt ? `Position from ${ageOf(sos.positionAt)}` : 'It came without a position.'
      }
      leading={<IconCircle icon="alert-circle" tone="danger" />}
    />
  );
}

const SHARE_OF_WINDOW = 0.46;
const LEAST_HEIGHT = 260;
const AROUND_SOS_M = 300;

interface MapCardProps {
  child: Child;
  position: Scene['position'];
  sos: SosEvent | undefined;
}

export function MapCard({ child, position, sos }: MapCardProps) {
  const height = Math.max(LEAST_HEIGHT, useWindowDimensions().height * SHARE_OF_WINDOW);
  const today = useFamily((family) => family.today);
  const zones = useZones(child.id);
  // Null follows today over midnight.
  const [pastDay, setPastDay] = useState<string | null>(null);
  const date = pastDay ?? today;
  const current = pastDay ? null : position;
  const route = useRoute(child.id, date, current);
  const { points } = route;

  const sosPlace = useMemo(
    () => (!pastDay && sos?.lat != null && sos.lng != null ? { lat: sos.lat, lng: sos.lng } : null),
    [pastDay, sos],
  );
  const focus = useMemo((): Area[] => {
    if (sosPlace) return [{ ...sosPlace, radiusM: AROUND_SOS_M }];
    const day = [
      ...(points ?? []),
      ...(current ? [{ ...current, radiusM: current.accuracyM ?? 0 }] : []),
    ];
    const visited = zones.filter((zone) => day.some((point) => placedZone(zone, point).inside));
    return day.length > 0 ? [...day, ...visited] : [...zones, ...(position ? [position] : [])];
  }, [sosPlace, points, current, position, zones]);

  // An SOS is pinned above the card, so its rows go below the map, which then stays in sight.
  const positionRow = position && <PositionRow child={child} position={position} zones={zones} />;
  return (
    <ListCard>
      {!sos && positionRow}
      <View style={{ height }}>
        <AnyMap
          scene={{ child, position: current, zones, route: points, sos: sosPlace }}
          focus={focus}
          subject={date}
        />
      </View>
      {sos && <SosRow sos={sos} />}
      {sos && positionRow}
      <RouteRow
        date={date}
        route={route}
        onChange={(day) => setPastDay(day === today ? null : day)}
      />
    </ListCard>
  );
}
