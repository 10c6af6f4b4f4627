import { type Child, LIMITS, type Zone } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, EmptyState, Screen } from '@/components/common';
import { useFormValues } from '@/components/form';
import { CentreField } from '@/components/zones/CentreField';
import { useZoneForm } from '@/components/zones/useZoneForm';
import { useFamily } from '@/hooks/data';
import { useParams } from '@/navigation/params';
import { ChildGone } from './ChildGone';

function ZoneForm({ child, opened }: { child: Child; opened?: Zone }) {
  const { form, remove } = useZoneForm(child.id, opened);
  const { name, radiusM } = useFormValues(form);
  return (
    <Screen
      title={opened ? 'Edit zone' : 'New zone'}
      subtitle={child.name}
      footer={
        <form.AppForm>
          <form.SubmitButton label="Save" />
        </form.AppForm>
      }
    >
      <form.AppField name="name">
        {(field) => <field.TextField label="Name" placeholder="Such as Home or School" />}
      </form.AppField>
      <form.AppField name="centre">
        {() => <CentreField child={child} draft={{ id: opened?.id, name, radiusM }} />}
      </form.AppField>
      <form.AppField name="radiusM">
        {(field) => (
          <field.NumberField
            label="Radius in metres"
            step={50}
            min={LIMITS.zoneRadiusMin}
            max={LIMITS.zoneRadiusMax}
          />
        )}
      </form.AppField>
      <form.AppField name="notifyEnter">
        {(field) => <field.SwitchField label="Notify on entry" icon="enter-outline" />}
      </form.AppField>
      <form.AppField name="notifyExit">
        {(field) => <field.SwitchField label="Notify on exit" icon="exit-outline" />}
      </form.AppField>
      {opened && (
        <Button
          label="Delete zone"
          icon="trash"
          variant="secondary"
          tone="danger"
          onPress={() => void remove(opened)}
        />
      )}
    </Screen>
  );
}

function ZoneEditor({ child, zoneId }: { child: Child; zoneId?: string }) {
  const navigation = useNavigation();
  const current = useFamily(({ zones }) => zones.find(({ id }) => id === zoneId));
  const [opened, setOpened] = useState(current);
  if (current && !opened) setOpened(current);

  if (opened || !zoneId) return <ZoneForm child={child} opened={opened} />;
  return (
    <Screen title="Edit zone">
      <EmptyState
        icon="trash"
        title="This zone was deleted"
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}

export default function ZoneEditorScreen() {
  const { childId, zoneId } = useParams<'ZoneEditor'>();
  const child = useFamily(({ children }) => children.find(({ id }) => id === childId));
  return child ? (
    <ZoneEditor key={zoneId} child={child} zoneId={zoneId} />
  ) : (
    <ChildGone title="Zone" />
  );
}
