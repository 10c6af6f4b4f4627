import type { SignedInDevice } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { hasCode, messageOf } from '@/api/errors';
import { ExportRow } from '@/components/account/ExportRow';
import {
  ErrorState,
  IconButton,
  IconCircle,
  ListCard,
  ListRow,
  Pill,
  Screen,
  Section,
  SkeletonList,
} from '@/components/common';
import { useApiCall, useApiQuery } from '@/hooks/useApi';
import { useNow } from '@/hooks/useTime';
import { refresh } from '@/stores/family';
import { useSession } from '@/stores/session';
import { confirm } from '@/stores/sheetStore';
import { showError, toast } from '@/stores/toastStore';
import { timeAgo } from '@/utils/dates';

function DeviceRow({ device, onGone }: { device: SignedInDevice; onGone: () => unknown }) {
  const now = Date.parse(useNow('minute'));
  const { run, busy } = useApiCall('signOutDevice');
  const name = device.deviceName || 'Unnamed device';

  async function signOut() {
    const sure = await confirm({
      title: `Sign out ${name}?`,
      message: 'It stops getting the family’s news at once, SOS alarms included.',
      confirmLabel: 'Sign it out',
      danger: true,
    });
    if (!sure) return;
    try {
      await run({ id: device.id });
    } catch (error) {
      if (!hasCode(error, 'not_found')) return showError(error);
    }
    toast({ message: `${name} was signed out` });
    onGone();
  }

  const row = {
    testID: 'device',
    title: name,
    leading: <IconCircle icon="phone-portrait" tone="info" />,
  };
  if (device.current) {
    return (
      <ListRow
        {...row}
        subtitle={
          <View className="flex-row">
            <Pill label="This device" />
          </View>
        }
      />
    );
  }
  return (
    <ListRow
      {...row}
      subtitle={`Active ${timeAgo(device.lastSeenAt, now)}\nSigned in ${timeAgo(device.createdAt, now)}`}
      action={
        <IconButton
          icon="log-out-outline"
          label={`Sign out ${name}`}
          tone="danger"
          variant="tint"
          disabled={busy}
          onPress={signOut}
        />
      }
    />
  );
}

function DevicesSection() {
  const { data, error, refetch } = useApiQuery('listDevices', {});
  return (
    <Section title="Devices" count={data?.items.length}>
      {data ? (
        <ListCard>
          {data.items.map((device) => (
            <DeviceRow key={device.id} device={device} onGone={refetch} />
          ))}
        </ListCard>
      ) : error ? (
        <ErrorState compact text={messageOf(error)} onRetry={() => void refetch()} />
      ) : (
        <SkeletonList rows={2} />
      )}
    </Section>
  );
}

export function AccountScreen() {
  const navigation = useNavigation();
  const email = useSession((state) => state.email);
  const inFamily = useSession(({ stage }) => stage === 'family');
  return (
    <Screen title="Account" onRefresh={refresh}>
      <ListCard>
        <ListRow
          title="E-mail"
          subtitle={email ?? ''}
          leading={<IconCircle icon="mail" tone="info" />}
        />
        <ListRow
          title="Change password"
          leading={<IconCircle icon="lock-closed" tone="chore" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
      <DevicesSection />
      <Section title="Your data">
        <ListCard>
          {inFamily && <ExportRow />}
          <ListRow
            title="Delete my account"
            titleTone="danger"
            leading={<IconCircle icon="trash" tone="danger" />}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
