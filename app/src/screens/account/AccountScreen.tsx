import { useNavigation } from '@react-navigation/native';
import { refresh } from '@/api';
import { DevicesSection } from '@/components/account/DevicesSection';
import { ExportRow } from '@/components/account/ExportRow';
import { IconCircle, ListCard, ListRow, Screen, Section } from '@/components/common';
import { useSession } from '@/stores/session';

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
