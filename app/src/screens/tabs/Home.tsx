import { useNavigation } from '@react-navigation/native';
import { refresh } from '@/api';
import { AlertsButton } from '@/components/alerts/AlertsButton';
import { PermissionBanner } from '@/components/alerts/PermissionBanner';
import { EmptyState, IconButton, Logo, Screen } from '@/components/common';
import { FamilyDay } from '@/components/home/FamilyDay';
import { LatestAlerts } from '@/components/home/LatestAlerts';
import { TrialPill } from '@/components/home/TrialPill';
import { PinnedSos } from '@/components/sos/PinnedSos';
import { useFamily } from '@/hooks/data';

export default function Home() {
  const navigation = useNavigation();
  const familyName = useFamily(({ family }) => family.name);
  const hasChildren = useFamily(({ children }) => children.length > 0);
  return (
    <Screen
      title="Home"
      subtitle={familyName}
      leading={<Logo />}
      actions={
        <>
          <AlertsButton />
          <IconButton
            icon="stats-chart-outline"
            label="Weekly report"
            onPress={() => navigation.navigate('Report')}
          />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      onRefresh={refresh}
    >
      <PinnedSos />
      <TrialPill />
      <PermissionBanner />
      {hasChildren ? (
        <FamilyDay />
      ) : (
        <EmptyState
          icon="happy"
          title="Add your first child"
          text="Then set their tasks, approve their work and watch the points grow."
          action={{ label: 'Add child', onPress: () => navigation.navigate('ChildEditor') }}
        />
      )}
      <LatestAlerts />
    </Screen>
  );
}
