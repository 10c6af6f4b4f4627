import { type Child, LIMITS, patchBetween, quoted, type Zone, zoneFields } from '@chores/core';
import { useState } from 'react';
import { z } from 'zod';
import { Deleted, DeletedMeanwhile, Editor } from '@/components/editor/Editor';
import { ChildGone } from '@/components/editor/Gone';
import { useFormValues, useSchemaForm } from '@/components/form/Form';
import { CentreField } from '@/components/map/CentreField';
import { useFormDirty, useLeaveGuard, useOpened } from '@/hooks/useEditing';
import { useChild, useFamily } from '@/hooks/useFamily';
import { amend, edit } from '@/stores/family';
import { useParams } from '@/stores/navigation';
import { confirmed } from '@/stores/sheetStore';
import { reportDone } from '@/stores/toastStore';
import { formatPlace, readPlace } from '@/utils/map';

const CENTRE_ERROR =
  'Tap the map, or enter a latitude and a longitude such as 52.52, 13.405. An address cannot be looked up.';

const schema = zoneFields.omit({ lat: true, lng: true }).extend({
  centre: z
    .string()
    .transform(readPlace)
    .pipe(z.object({ lat: z.number(), lng: z.number() }, CENTRE_ERROR)),
});

const valuesOf = (zone: Zone | undefined) => ({
  name: zone?.name ?? '',
  centre: zone ? formatPlace(zone) : '',
  radiusM: (zone?.radiusM ?? 100) as number | null,
  notifyEnter: zone?.notifyEnter ?? true,
  notifyExit: zone?.notifyExit ?? true,
});

/** `opened` is the zone as it was on opening, so that only this person's changes are sent. */
function useZoneForm(childId: string, opened: Zone | undefined) {
  const [defaultValues] = useState(() => valuesOf(opened));
  const form = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit({ centre, ...fields }, typed) {
      if (opened) {
        // The text is rounded, so an untouched centre would otherwise move by a little.
        const { lat, lng } = typed.centre === defaultValues.centre ? opened : centre;
        const body = patchBetween(opened, { ...fields, lat, lng });
        const saved = body ? await amend('updateZone', { id: opened.id, body }) : undefined;
        reportDone(saved, `${quoted(fields.name)} saved`);
      } else {
        const added = await edit('createZone', { body: { ...fields, ...centre, childId } });
        reportDone(added, `${quoted(fields.name)} added`);
      }
      leave();
    },
  });
  const leave = useLeaveGuard(useFormDirty(form));

  async function remove({ id, name }: Zone) {
    const question = {
      title: `Delete ${quoted(name)}?`,
      message: 'Nobody will be told of arrivals and departures there any more.',
      confirmLabel: 'Delete',
      danger: true,
    };
    const deleteIt = () => edit('deleteZone', { id });
    if (await confirmed(question, deleteIt, `${quoted(name)} deleted`)) leave();
  }

  return { form, remove };
}

function ZoneForm({ child, opened }: { child: Child; opened?: Zone }) {
  const kept = useFamily(({ zones }) => zones.some(({ id }) => id === opened?.id))
    ? opened
    : undefined;
  const { form, remove } = useZoneForm(child.id, kept);
  const { name, radiusM } = useFormValues(form);
  return (
    <Editor
      title={opened ? 'Edit zone' : 'New zone'}
      subtitle={child.name}
      form={form}
      remove={kept && { label: 'Delete zone', onPress: () => void remove(kept) }}
    >
      {opened && !kept && <DeletedMeanwhile what="zone" />}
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

export function ZoneEditorScreen() {
  const { childId, zoneId } = useParams<'ZoneEditor'>();
  const child = useChild(childId);
  return child ? (
    <ZoneEditor key={zoneId} child={child} zoneId={zoneId} />
  ) : (
    <ChildGone title="Zone" />
  );
}
