import { type QuietHours, quietHours as quietHoursSchema, type Topics } from '@chores/core';
import { useState } from 'react';
import { PermissionWarning } from '@/components/alerts/PermissionBanner';
import {
  Avatar,
  Banner,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  Section,
  Sheet,
  SwitchRow,
  Text,
} from '@/components/common';
import { useSchemaForm } from '@/components/form/Form';
import { ALERT_LOOKS } from '@/constants/looks';
import {
  ALERT_TYPES,
  changeNotifications,
  formatQuietHours,
  useNotificationSettings,
} from '@/hooks/useAlerts';
import { useFamily } from '@/hooks/useFamily';
import { useUnlessLocked } from '@/hooks/useLockable';
import { edit } from '@/stores/family';
import { deviceTimeZone, zoneCity } from '@/utils/timeZones';

const NIGHT = { from: '22:00', to: '07:00' };

const here = (hours: typeof NIGHT): QuietHours => ({ ...hours, timeZone: deviceTimeZone() });

function HoursSheet({ hours, onClose }: { hours: QuietHours; onClose: () => void }) {
  const form = useSchemaForm({
    schema: quietHoursSchema,
    defaultValues: hours,
    onSubmit: async (quietHours) => {
      await edit('changeNotifications', { body: { quietHours } });
      onClose();
    },
  });
  return (
    <Sheet
      title="Quiet hours"
      onClose={onClose}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      <form.AppField name="from">{(field) => <field.TimeField label="From" />}</form.AppField>
      <form.AppField name="to">{(field) => <field.TimeField label="Until" />}</form.AppField>
    </Sheet>
  );
}

function QuietHoursSection() {
  const { quietHours: hours } = useNotificationSettings();
  const [editing, setEditing] = useState(false);
  const change = useUnlessLocked(changeNotifications);
  const city = zoneCity(deviceTimeZone());
  return (
    <Section title="When">
      <ListCard>
        <SwitchRow
          title="Quiet hours"
          subtitle="Only an SOS gets through"
          leading={<IconCircle icon="moon" tone="info" />}
          value={hours !== null}
          onChange={(on) => change({ quietHours: on ? here(NIGHT) : null })}
        />
        {hours && (
          <ListRow
            title={formatQuietHours(hours)}
            subtitle={`Every day, ${zoneCity(hours.timeZone)} time`}
            leading={<IconCircle icon="time" tone="info" />}
            edits
            onPress={() => setEditing(true)}
          />
        )}
      </ListCard>
      {hours && hours.timeZone !== deviceTimeZone() && (
        <Banner
          icon="globe"
          text={`This device is on ${city} time.`}
          action={{
            label: 'Use it',
            onPress: () => change({ quietHours: here(hours) }),
          }}
        />
      )}
      {hours && editing && <HoursSheet hours={hours} onClose={() => setEditing(false)} />}
    </Section>
  );
}

function useToggle() {
  const change = useUnlessLocked(changeNotifications);
  return (topics: Topics) => (on: boolean) => change(on ? { unmute: topics } : { mute: topics });
}

function ChildSwitches() {
  const { mutedChildIds } = useNotificationSettings();
  const toggle = useToggle();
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
  const toggle = useToggle();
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
