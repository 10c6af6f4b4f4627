import { LIMITS, type Zone } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useChild } from '@/components/chores/useChild';
import { EmptyState, Fab, IconCircle, ListCard, ListRow, Screen, Text } from '@/components/common';
import { formatDistance } from '@/components/map/distance';
import { useZones } from '@/components/map/useLocation';
import { PendingMark } from '@/components/sync/PendingMark';
import { useParams } from '@/navigation/params';
import { ChildGone } from './ChildGone';

function summaryOf({ radiusM, notifyEnter, notifyExit }: Zone): string {
  const crossings = [notifyEnter && 'entry', notifyExit && 'exit'].filter(Boolean).join(' and ');
  return `${formatDistance(radiusM)} · ${crossings ? `Notifies on ${crossings}` : 'No notifications'}`;
}

export function ZonesScreen() {
  const navigation = useNavigation();
  const { childId } = useParams<'Zones'>();
  const child = useChild(childId);
  const zones = useZones(childId);
  if (!child) return <ChildGone title="Zones" />;

  const open = (zoneId?: string) => navigation.navigate('ZoneEditor', { childId, zoneId });
  const add = { label: 'Add zone', onPress: () => open() };
  if (zones.length === 0) {
    return (
      <Screen title="Zones" subtitle={child.name}>
        <EmptyState
          icon="location"
          title="No zones yet"
          text={`Add places such as home and school, and be told when ${child.name} arrives or leaves.`}
          action={{ ...add, icon: 'add' }}
        />
      </Screen>
    );
  }
  const full = zones.length >= LIMITS.zonesPerChild;
  return (
    <Screen title="Zones" subtitle={child.name} fab={!full && <Fab {...add} />}>
      <ListCard>
        {zones.map((zone) => (
          <ListRow
            key={zone.id}
            title={zone.name}
            subtitle={
              <>
                <Text variant="caption">{summaryOf(zone)}</Text>
                <PendingMark id={zone.id} />
              </>
            }
            leading={<IconCircle icon="location" tone="info" />}
            onPress={() => open(zone.id)}
          />
        ))}
      </ListCard>
      <Text variant="caption" center>
        {zones.length} of {LIMITS.zonesPerChild} zones{full && '. Delete one to add another.'}
      </Text>
    </Screen>
  );
}
