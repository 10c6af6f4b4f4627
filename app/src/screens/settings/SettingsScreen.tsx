import { AccountRow } from '@/components/account/AccountRow';
import { NotificationsRow } from '@/components/alerts/NotificationsRow';
import { IconCircle, ListCard, ListRow, Screen, Text } from '@/components/common';
import { AlarmSection } from '@/components/sos/AlarmSection';
import { SubscriptionRow } from '@/components/subscription/SubscriptionRow';
import { useFamily } from '@/hooks/data';
import { CaregiversSection } from './CaregiversSection';
import { ChildrenSection } from './ChildrenSection';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const { name, timeZone } = useFamily((view) => view.family);
  const email = useFamily((view) => view.me.email);

  return (
    <Screen title="Settings">
      <ListCard>
        <ListRow
          title={name}
          subtitle={timeZone}
          leading={<IconCircle icon="home" tone="brand" />}
        />
      </ListCard>
      <ChildrenSection />
      <CaregiversSection />
      <ListCard>
        <NotificationsRow />
        <SubscriptionRow />
        <AccountRow />
      </ListCard>
      <AlarmSection />
      <Text variant="caption" center className="pt-2">
        Signed in as {email}
      </Text>
      <SignOutButton variant="secondary" />
    </Screen>
  );
}
