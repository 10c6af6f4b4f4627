import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { EmptyState, Pill, Screen } from '@/components/common';
import { ChildSwitcher } from '@/components/family/ChildSwitcher';
import { ChildLocation } from '@/components/map/ChildLocation';
import { PinnedSos } from '@/components/sos/PinnedSos';
import { selectChild, useFamily, useSelectedChild } from '@/hooks/data';
import { useLocked } from '@/hooks/useLocked';
import { useParams } from '@/navigation/params';
import { SubscriptionScreen } from '../settings/SubscriptionScreen';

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

export default function MapScreen() {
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
