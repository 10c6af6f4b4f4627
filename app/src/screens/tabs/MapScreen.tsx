import { type Child, isUnanswered } from '@chores/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { messageOf } from '@/api/errors';
import { CareAppSetup } from '@/components/careApp/CareAppSetup';
import { ClearHistoryRow } from '@/components/careApp/ClearHistoryRow';
import {
  Banner,
  EmptyState,
  ErrorState,
  IconCircle,
  ListCard,
  ListRow,
  Pill,
  Screen,
  Skeleton,
} from '@/components/common';
import { ChildSwitcher } from '@/components/family/ChildSwitcher';
import { MapCard } from '@/components/map/MapCard';
import { PinnedSos } from '@/components/sos/PinnedSos';
import { DeliveryNote } from '@/components/sos/SosNotes';
import { selectChild, useFamily, useLocked, useSelectedChild } from '@/hooks/useFamily';
import { useCareLink, usePosition } from '@/hooks/useLocation';
import { useConnection } from '@/hooks/useSync';
import { SubscriptionScreen } from '@/screens/settings/SubscriptionScreen';
import { useParams } from '@/stores/navigation';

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
function ChildLocation({ child, sosId }: { child: Child; sosId?: string }) {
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

/** Selects the child that a link names, and gives its SOS. Both count until the tab is left. */
function useLinkedSosId(): string | undefined {
  const navigation = useNavigation();
  const params = useParams<'Map'>();
  const childId = useFamily(
    ({ sosEvents }) => sosEvents.find(({ id }) => id === params?.sosId)?.childId ?? params?.childId,
  );
  useEffect(() => {
    if (!childId) return;
    selectChild(childId);
    return navigation.addListener('blur', () =>
      navigation.dispatch(CommonActions.replaceParams({})),
    );
  }, [navigation, params, childId]);
  return params?.sosId;
}

export function MapScreen() {
  const navigation = useNavigation();
  const queries = useQueryClient();
  const child = useSelectedChild();
  const sosId = useLinkedSosId();
  if (useLocked()) return <SubscriptionScreen />;

  if (!child) {
    return (
      <Screen title="Map">
        <EmptyState
          icon="map"
          title="Add a child first"
          text="Then you can see where they are."
          action={{ label: 'Add child', onPress: () => navigation.navigate('ChildEditor') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Map"
      onRefresh={() => queries.invalidateQueries()}
      actions={
        <Pill
          label="Zones"
          icon="location"
          className="mr-2"
          onPress={() => navigation.navigate('Zones', { childId: child.id })}
        />
      }
    >
      <PinnedSos />
      <ChildSwitcher />
      <ChildLocation key={child.id} child={child} sosId={sosId} />
    </Screen>
  );
}
