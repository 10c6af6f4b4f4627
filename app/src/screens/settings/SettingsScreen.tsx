import { AccountRow } from '@/components/account/AccountRow';
import { NotificationsRow } from '@/components/alerts/NotificationsRow';
import { ListCard, Screen, Text } from '@/components/common';
import { AlarmSection } from '@/components/sos/AlarmSection';
import { SubscriptionRow } from '@/components/subscription/SubscriptionRow';
import { useFamily } from '@/hooks/data';
import { CaregiversSection } from './CaregiversSection';
import { ChildrenSection } from './ChildrenSection';
import { FamilyCard } from './FamilyCard';
import { InvitationsSection } from './InvitationsSection';
import { MembershipCard } from './MembershipCard';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen() {
  const email = useFamily((view) => view.me.email);

  return (
    <Screen title="Settings">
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
