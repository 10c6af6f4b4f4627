import { type QuietHours, quietHours as quietHoursSchema } from '@chores/core';
import { useState } from 'react';
import { edit } from '@/api';
import {
  Banner,
  IconCircle,
  ListCard,
  ListRow,
  Section,
  Sheet,
  SwitchRow,
} from '@/components/common';
import { useSchemaForm } from '@/components/form';
import { deviceTimeZone, zoneCity } from '@/utils/timeZones';
import {
  changeNotifications,
  formatQuietHours,
  useNotificationSettings,
} from './useNotificationSettings';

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

export function QuietHoursSection() {
  const { quietHours: hours } = useNotificationSettings();
  const [editing, setEditing] = useState(false);
  const city = zoneCity(deviceTimeZone());
  return (
    <Section title="When">
      <ListCard>
        <SwitchRow
          title="Quiet hours"
          subtitle="Only an SOS gets through"
          leading={<IconCircle icon="moon" tone="info" />}
          value={hours !== null}
          onChange={(on) => changeNotifications({ quietHours: on ? here(NIGHT) : null })}
        />
        {hours && (
          <ListRow
            title={formatQuietHours(hours)}
            subtitle={`Every day, ${zoneCity(hours.timeZone)} time`}
            leading={<IconCircle icon="time" tone="info" />}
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
            onPress: () => changeNotifications({ quietHours: here(hours) }),
          }}
        />
      )}
      {hours && editing && <HoursSheet hours={hours} onClose={() => setEditing(false)} />}
    </Section>
  );
}
