import { useNavigation } from '@react-navigation/native';
import { AlertRow } from '@/components/alerts/AlertRow';
import { newestFirst } from '@/components/alerts/useAlerts';
import { ListCard, Section } from '@/components/common';
import { useFamily } from '@/hooks/data';

const SHOWN = 3;

/** The newest alerts, leaving out approvals, which have their own list. */
export function LatestAlerts() {
  const navigation = useNavigation();
  const alerts = useFamily((family) =>
    family.alerts
      .filter(({ type }) => type !== 'approval')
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
