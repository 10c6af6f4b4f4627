import { LIMITS, type Zone } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { EmptyState, Fab, IconCircle, ListCard, ListRow, Screen, Text } from '@/components/common';
import { ChildGone } from '@/components/editor/Gone';
import { PendingMark } from '@/components/sync/PendingMark';
import { useChild } from '@/hooks/useFamily';
import { useZones } from '@/hooks/useLocation';
import { useParams } from '@/stores/navigation';
import { formatDistance } from '@/utils/text';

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
