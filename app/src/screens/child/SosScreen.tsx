import { View } from 'react-native';
import { edit, messageOf } from '@/api';
import { Screen, Text, toast } from '@/components/common';
import { SosButton } from '@/components/sos/SosButton';
import { SosStatus } from '@/components/sos/SosStatus';
import { useFamily } from '@/hooks/data';
import { useLocked } from '@/hooks/useLocked';
import { haptic } from '@/utils/haptics';

function send(): void {
  edit('sendSos', { body: {} }).then(
    () => haptic('success'),
    (error: unknown) =>
      toast({ message: `Your SOS was not sent. ${messageOf(error)}`, tone: 'danger' }),
  );
}

export function SosScreen() {
  const locked = useLocked();
  const reachesClosedApps = useFamily(({ capabilities }) => capabilities.reachesClosedApps);
  return (
    <Screen title="SOS" hideStatus>
      <SosStatus />
      <View className="grow justify-center">
        <SosButton off={locked} onSend={send} />
      </View>
      <Text variant="caption" center>
        {!reachesClosedApps &&
          !locked &&
          'Your family hears the alarm only while their app is open. '}
        SOS does not call the emergency services.
      </Text>
    </Screen>
  );
}
