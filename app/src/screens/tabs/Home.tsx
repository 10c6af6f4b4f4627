import type { Child } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { refresh } from '@/api';
import { AlertsButton } from '@/components/alerts/AlertsButton';
import { PermissionBanner } from '@/components/alerts/PermissionBanner';
import { Banner, EmptyState, IconButton, Logo, Screen } from '@/components/common';
import { ChildSwitcher } from '@/components/family/ChildSwitcher';
import { FamilyTimeNote } from '@/components/family/FamilyTimeNote';
import { HeroCard } from '@/components/home/HeroCard';
import { LatestAlerts } from '@/components/home/LatestAlerts';
import { TodaysTasks } from '@/components/home/TodaysTasks';
import { TrialPill } from '@/components/home/TrialPill';
import { WaitingApprovals } from '@/components/home/WaitingApprovals';
import { PinnedSos } from '@/components/sos/PinnedSos';
import { useFamily, useSelectedChild } from '@/hooks/data';

function FamilyDay({ child }: { child: Child }) {
  const navigation = useNavigation();
  const pair = () => navigation.navigate('PairChild', { childId: child.id });
  return (
    <>
      <ChildSwitcher />
      <FamilyTimeNote />
      <HeroCard child={child} />
      {child.pairedDeviceId === null && (
        <Banner
          icon="phone-portrait"
          text={`Pair a device so ${child.name} can tick off tasks.`}
          action={{ label: 'Pair device', onPress: pair }}
        />
      )}
      <WaitingApprovals />
      <TodaysTasks child={child} />
    </>
  );
}

export default function Home() {
  const navigation = useNavigation();
  const familyName = useFamily(({ family }) => family.name);
  const child = useSelectedChild();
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
      {child ? (
        <FamilyDay child={child} />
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
