import { IconCircle, ListCard, ListRow, Section } from '@/components/common';
import { useFamily, useNow } from '@/hooks/data';
import { timeAgo } from '@/utils/dates';

const SHOWN = 3;

/** The newest alerts, leaving out approvals, which have their own list. */
export function LatestAlerts() {
  const now = Date.parse(useNow('minute'));
  const alerts = useFamily((family) =>
    family.alerts
      .filter(({ type }) => type !== 'approval')
      .sort((a, b) => b.at.localeCompare(a.at))
      .slice(0, SHOWN),
  );
  if (alerts.length === 0) return null;
  return (
    <Section title="Latest alerts">
      <ListCard>
        {alerts.map(({ id, type, title, body, at }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={[body, timeAgo(at, now)].filter(Boolean).join(' · ')}
            leading={<IconCircle icon="notifications" tone={type === 'sos' ? 'danger' : 'info'} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
