import type { Topics } from '@chores/core';
import { ALERT_LOOKS, ALERT_TYPES } from '@/components/alerts/kinds';
import { PermissionWarning } from '@/components/alerts/PermissionBanner';
import { QuietHoursSection } from '@/components/alerts/QuietHoursSection';
import {
  changeNotifications,
  useNotificationSettings,
} from '@/components/alerts/useNotificationSettings';
import {
  Avatar,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '@/components/common';
import { useFamily } from '@/hooks/data';

const toggle = (topics: Topics) => (on: boolean) =>
  changeNotifications(on ? { unmute: topics } : { mute: topics });

function ChildSwitches() {
  const { mutedChildIds } = useNotificationSettings();
  const children = useFamily((view) =>
    view.children.map(({ id, name, color }) => ({ id, name, color })),
  );
  if (children.length === 0) return null;
  return (
    <Section title="About whom">
      <ListCard>
        {children.map(({ id, name, color }) => (
          <SwitchRow
            key={id}
            title={name}
            leading={<Avatar name={name} color={color} />}
            value={!mutedChildIds.includes(id)}
            onChange={toggle({ childIds: [id] })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function KindSwitches() {
  const { mutedTypes } = useNotificationSettings();
  return (
    <Section title="About what">
      <ListCard>
        {ALERT_TYPES.map((type) => {
          const { label, icon, tone } = ALERT_LOOKS[type];
          const row = { title: label, leading: <IconCircle icon={icon} tone={tone} /> };
          return type === 'sos' || type === 'care_link_ended' ? (
            <ListRow key={type} {...row} subtitle="Never muted" />
          ) : (
            <SwitchRow
              key={type}
              {...row}
              value={!mutedTypes.includes(type)}
              onChange={toggle({ types: [type] })}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

export function NotificationSettingsScreen() {
  return (
    <Screen title="Notifications">
      <PermissionWarning />
      <Text variant="caption">
        These choices are yours alone, on all your devices. What you mute is still listed in Alerts.
      </Text>
      <QuietHoursSection />
      <ChildSwitches />
      <KindSwitches />
    </Screen>
  );
}
