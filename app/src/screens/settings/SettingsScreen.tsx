import { IconCircle, ListCard, ListRow, Screen, Text } from '@/components/common';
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
      <Text variant="caption" center className="pt-2">
        Signed in as {email}
      </Text>
      <SignOutButton variant="secondary" />
    </Screen>
  );
}
