import { NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { View } from 'react-native';
import { Banner, Button, Card, IconCircle, Text } from '@/components/common';
import { useLocked } from '@/hooks/useFamily';
import { acknowledge, mapLabel, showOnMap, type SosCall, useSosCalls } from '@/hooks/useSosCalls';
import { useIsCutOff, usePending } from '@/hooks/useSync';
import { SosFacts } from './SosNotes';

interface CallProps {
  call: SosCall;
  offersMap: boolean;
}

function Unanswered({ call, offersMap }: CallProps) {
  return (
    <Card tone="danger" className="gap-3" testID="pinned-sos">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="alert" tone="danger" solid />
        <Text variant="heading" tone="danger" className="flex-1">
          SOS from {call.childName}
        </Text>
      </View>
      <SosFacts sos={call.sos} />
      <View className="flex-row flex-wrap gap-x-2">
        <Button
          label="Acknowledge"
          variant="danger"
          size="small"
          className="grow"
          onPress={() => acknowledge(call)}
        />
        {offersMap && (
          <Button
            label={mapLabel(call)}
            variant="ghost"
            tone="danger"
            size="small"
            className="grow"
            onPress={() => showOnMap(call)}
          />
        )}
      </View>
    </Card>
  );
}

function Answered({ call, offersMap }: CallProps) {
  const pending = usePending(call.sos.id);
  const unsent = useIsCutOff() && pending;
  return (
    <Banner
      icon={unsent ? 'cloud-offline' : 'checkmark-circle'}
      title={`${call.answer} to ${call.childName}’s SOS`}
      text={
        unsent
          ? `Silenced here. ${call.childName} and the others are told when you are back online.`
          : 'The alarm has stopped.'
      }
      action={offersMap ? { label: 'Map', onPress: () => showOnMap(call) } : undefined}
    />
  );
}

/** Each SOS until it is answered, and then for a while who responded. */
export function PinnedSos() {
  const calls = useSosCalls();
  const locked = useLocked();
  const offersMap = useContext(NavigationRouteContext)?.name !== 'Map' && !locked;
  return calls.map((call) => {
    const Call = call.answer ? Answered : Unanswered;
    return <Call key={call.sos.childId} call={call} offersMap={offersMap} />;
  });
}
