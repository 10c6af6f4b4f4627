import { patchBetween, quoted, type Zone, zoneFields } from '@chores/core';
import { useState } from 'react';
import { z } from 'zod';
import { edit } from '@/api';
import { toast } from '@/components/common';
import { confirmed } from '@/components/editor/confirmed';
import { useFormDirty, useLeaveGuard, useSchemaForm } from '@/components/form';
import { formatPlace, readPlace } from './coordinates';

const CENTRE_ERROR = 'Tap the map, or enter a latitude and a longitude such as 52.52, 13.405.';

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
export function useZoneForm(childId: string, opened: Zone | undefined) {
  const [defaultValues] = useState(() => valuesOf(opened));
  const form = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit({ centre, ...fields }, typed) {
      if (opened) {
        // The text is rounded, so an untouched centre would otherwise move by a little.
        const { lat, lng } = typed.centre === defaultValues.centre ? opened : centre;
        const body = patchBetween(opened, { ...fields, lat, lng });
        if (body) await edit('updateZone', { id: opened.id, body });
      } else {
        await edit('createZone', { body: { ...fields, ...centre, childId } });
      }
      toast({ message: `${quoted(fields.name)} ${opened ? 'saved' : 'added'}` });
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
