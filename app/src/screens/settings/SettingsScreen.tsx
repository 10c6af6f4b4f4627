import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SignOutButton } from '@/components/account/SignOutButton';
import { CaregiversSection, InvitationsSection } from '@/components/caregivers/CaregiversSection';
import {
  Banner,
  Button,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { ChildrenSection } from '@/components/family/ChildrenSection';
import { MembershipCard } from '@/components/family/MembershipCard';
import { AlarmScreen } from '@/components/sos/AlarmScreen';
import { DeliveryNote } from '@/components/sos/SosNotes';
import { PendingMark } from '@/components/sync/PendingMark';
import { formatQuietHours, useNotificationSettings } from '@/hooks/useAlerts';
import { useApiQuery } from '@/hooks/useApi';
import { useFamily } from '@/hooks/useFamily';
import { usePlan } from '@/hooks/usePlan';
import { useNotificationPermission } from '@/hooks/usePushes';
import { useSiren } from '@/hooks/useSiren';
import { formatDate } from '@/utils/dates';
import { zoneCity } from '@/utils/timeZones';

/** Backups need nobody's attention until one fails. */
function BackupFailure() {
  const { data } = useApiQuery('getBackupStatus', {}, { enabled: useIsFocused() });
  if (!data?.failure) return null;
  const advice =
    data.failure === 'disk_full'
      ? 'Its disk is full. Ask whoever runs it to make room.'
      : 'Ask whoever runs it to look at its log.';
  const last = data.lastOn
    ? `The last good one is from ${formatDate(data.lastOn, 'd MMM yyyy')}.`
    : 'It has no earlier one.';
  return <Banner tone="danger" title="The server’s backup failed" text={`${advice} ${last}`} />;
}

function FamilyCard() {
  const navigation = useNavigation();
  const { name, timeZone } = useFamily((view) => view.family);
  return (
    <ListCard>
      <ListRow
        title={name}
        subtitle={`${zoneCity(timeZone)} time`}
        leading={<IconCircle icon="home" tone="brand" />}
        trailing={<PendingMark id="family" />}
        chevron
        onPress={() => navigation.navigate('FamilyEditor')}
      />
      <ListRow
        title="Activity"
        subtitle="Who did what"
        leading={<IconCircle icon="time" tone="info" />}
        onPress={() => navigation.navigate('Activity')}
      />
    </ListCard>
  );
}

function useSummary(): string {
  const { mutedTypes, mutedChildIds, quietHours } = useNotificationSettings();
  const { permission } = useNotificationPermission();
  if (permission !== null && permission !== 'granted') return 'Off on this device';
  const what = mutedTypes.length + mutedChildIds.length > 0 ? 'Some muted' : 'Everything';
  return quietHours ? `${what}, quiet ${formatQuietHours(quietHours)}` : what;
}

function NotificationsRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Notifications"
      subtitle={useSummary()}
      leading={<IconCircle icon="notifications" tone="routine" />}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}

function TestAlarm({ onStop }: { onStop: () => void }) {
  const trouble = useSiren('test');
  return (
    <AlarmScreen title="Test alarm" trouble={trouble} onClose={onStop}>
      <Text>
        This is how an SOS sounds while the app is open. If you hear nothing, turn up the volume.
      </Text>
      <Button label="Stop the test" variant="danger" onPress={onStop} />
    </AlarmScreen>
  );
}

function AlarmSection() {
  const [testing, setTesting] = useState(false);
  return (
    <Section title="SOS alarm">
      <ListCard>
        <ListRow
          title="Test the alarm"
          subtitle="Loud, and only on this device"
          leading={<IconCircle icon="volume-high" tone="danger" />}
          onPress={() => setTesting(true)}
        />
      </ListCard>
      <DeliveryNote />
      {testing && <TestAlarm onStop={() => setTesting(false)} />}
    </Section>
  );
}

function SubscriptionRow() {
  const navigation = useNavigation();
  const { title, icon, tone } = usePlan();
  return (
    <ListRow
      title="Subscription"
      subtitle={title}
      leading={<IconCircle icon={icon} tone={tone} />}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}

function AccountRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Account"
      subtitle="Password, devices and your data"
      leading={<IconCircle icon="person-circle" tone="info" />}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

export function SettingsScreen() {
  const email = useFamily((view) => view.me.email);
  const isOwner = useFamily((view) => view.me.role === 'owner');

  return (
    <Screen title="Settings">
      {isOwner && <BackupFailure />}
      <FamilyCard />
      <ChildrenSection />
      <CaregiversSection />
      <InvitationsSection />
      <ListCard>
        <NotificationsRow />
        <SubscriptionRow />
        <AccountRow />
      </ListCard>
      <AlarmSection />
      <MembershipCard />
      <Text variant="caption" center className="pt-2">
        Signed in as {email}
      </Text>
      <SignOutButton variant="secondary" />
    </Screen>
  );
}
