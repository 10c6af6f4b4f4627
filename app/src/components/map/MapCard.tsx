import { type Child, placedZone, type SosEvent } from '@chores/core';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ListCard } from '@/components/common';
import { useFamily } from '@/hooks/data';
import { AnyMap } from './AnyMap';
import { PositionRow } from './PositionRow';
import { RouteRow } from './RouteRow';
import { SosRow } from './SosRow';
import type { Area, Scene } from './types';
import { useRoute, useZones } from './useLocation';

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
