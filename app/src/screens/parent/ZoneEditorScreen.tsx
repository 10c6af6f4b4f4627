import { type Child, LIMITS, type Zone } from '@chores/core';
import { useChild } from '@/components/chores/useChild';
import { Deleted, Editor } from '@/components/editor/Editor';
import { useOpened } from '@/components/editor/useOpened';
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
    <Editor
      title={opened ? 'Edit zone' : 'New zone'}
      subtitle={child.name}
      form={form}
      remove={opened && { label: 'Delete zone', onPress: () => void remove(opened) }}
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
    </Editor>
  );
}

function ZoneEditor({ child, zoneId }: { child: Child; zoneId?: string }) {
  const opened = useOpened(useFamily(({ zones }) => zones.find(({ id }) => id === zoneId)));
  return opened || !zoneId ? <ZoneForm child={child} opened={opened} /> : <Deleted what="zone" />;
}

export default function ZoneEditorScreen() {
  const { childId, zoneId } = useParams<'ZoneEditor'>();
  const child = useChild(childId);
  return child ? (
    <ZoneEditor key={zoneId} child={child} zoneId={zoneId} />
  ) : (
    <ChildGone title="Zone" />
  );
}
