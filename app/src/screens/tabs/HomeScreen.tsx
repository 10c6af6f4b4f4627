import { useNavigation } from '@react-navigation/native';
import { AlertRow } from '@/components/alerts/AlertRow';
import { PermissionBanner } from '@/components/alerts/PermissionBanner';
import {
  Banner,
  EmptyState,
  IconButton,
  ListCard,
  Logo,
  Pill,
  Screen,
  Section,
} from '@/components/common';
import { FamilyDay } from '@/components/home/FamilyDay';
import { PinnedSos } from '@/components/sos/PinnedSos';
import { newestFirst, useUnread } from '@/hooks/useAlerts';
import { useFamily } from '@/hooks/useFamily';
import { usePlan } from '@/hooks/usePlan';
import { refresh } from '@/stores/family';

function AlertsButton() {
  const navigation = useNavigation();
  const unread = useUnread();
  return (
    <IconButton
      icon="notifications-outline"
      label="Alerts"
      {...unread}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}

/** The trial or a payment problem, on Home. Once locked, the status banner says so instead. */
function TrialPill() {
  const navigation = useNavigation();
  const { status, endsSoon, title, text, icon, tone } = usePlan();
  const open = () => navigation.navigate('Subscription');
  if (status === 'active' || status === 'expired') return null;
  if (endsSoon) {
    return <Banner {...{ title, text, tone }} action={{ label: 'See plan', onPress: open }} />;
  }
  return <Pill label={title} icon={icon} tone={tone} onPress={open} className="-my-2 self-start" />;
}

const SHOWN = 3;

/** The newest alerts, leaving out work that waits, which has its own list. */
function LatestAlerts() {
  const navigation = useNavigation();
  const alerts = useFamily((family) =>
    family.alerts
      .filter(({ type, undecided }) => !(type === 'approval' && undecided))
      .sort(newestFirst)
      .slice(0, SHOWN),
  );
  if (alerts.length === 0) return null;
  return (
    <Section
      title="Latest alerts"
      action={{ label: 'See all', onPress: () => navigation.navigate('Alerts') }}
    >
      <ListCard>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </ListCard>
    </Section>
  );
}

export function HomeScreen() {
  const navigation = useNavigation();
  const familyName = useFamily(({ family }) => family.name);
  const hasChildren = useFamily(({ children }) => children.length > 0);
  const notices = (
    <>
      <PinnedSos />
      <TrialPill />
      <PermissionBanner />
    </>
  );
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
      scroll={!hasChildren}
      onRefresh={refresh}
    >
      {hasChildren ? (
        <FamilyDay above={notices} below={<LatestAlerts />} />
      ) : (
        <>
          {notices}
          <EmptyState
            icon="happy"
            title="Add your first child"
            text="Then set their tasks, approve their work and watch the points grow."
            action={{
              label: 'Add child',
              edits: true,
              onPress: () => navigation.navigate('ChildEditor'),
            }}
          />
          <LatestAlerts />
        </>
      )}
    </Screen>
  );
}
