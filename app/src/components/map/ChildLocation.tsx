import { type Child, isUnanswered } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { messageOf } from '@/api';
import { CareAppSetup } from '@/components/careApp/CareAppSetup';
import { ClearHistoryRow } from '@/components/careApp/ClearHistoryRow';
import {
  Banner,
  EmptyState,
  ErrorState,
  IconCircle,
  ListCard,
  ListRow,
  Skeleton,
} from '@/components/common';
import { DeliveryNote } from '@/components/sos/DeliveryNote';
import { useConnection, useFamily } from '@/hooks/data';
import { MapCard } from './MapCard';
import { useCareLink, usePosition } from './useLocation';

const LINK_STATES = {
  none: 'Not set up, so no new positions arrive',
  waiting: 'Waiting for its first position',
  connected: 'Connected',
};

function CareAppRow({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const state = useCareLink(childId).data?.state;
  return (
    <ListRow
      title="Care app"
      subtitle={state && LINK_STATES[state]}
      leading={<IconCircle icon="phone-portrait" tone="info" />}
      onPress={() => navigation.navigate('CareApp', { childId })}
    />
  );
}

/** One child's map, or the way to get one. Without `sosId`, an unanswered SOS of theirs is shown. */
export function ChildLocation({ child, sosId }: { child: Child; sosId?: string }) {
  const { position, error, refetch } = usePosition(child.id);
  const offline = useConnection() === 'offline';
  const sos = useFamily(({ sosEvents }) => {
    const own = sosEvents.filter(({ childId }) => childId === child.id);
    return own.find(({ id }) => id === sosId) ?? own.find(isUnanswered);
  });

  if (position || sos?.positionAt) {
    return (
      <>
        {error && !offline && (
          <Banner tone="points" title="The map is not updating" text={messageOf(error)} />
        )}
        <MapCard key={sos?.id} child={child} position={position ?? null} sos={sos} />
        <DeliveryNote />
        <ListCard>
          <CareAppRow childId={child.id} />
          <ClearHistoryRow child={child} />
        </ListCard>
      </>
    );
  }
  if (position === undefined) {
    if (!error && !offline) return <Skeleton className="h-96 rounded-2xl" />;
    return (
      <ErrorState text={error ? messageOf(error) : undefined} onRetry={() => void refetch()} />
    );
  }
  return (
    <>
      <EmptyState
        compact
        icon="map"
        title={`No position from ${child.name} yet`}
        text="A free care app on their phone sends it straight to your family’s server."
      />
      <CareAppSetup child={child} />
      <DeliveryNote />
    </>
  );
}
