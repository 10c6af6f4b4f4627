import { dequal } from 'dequal/lite';
import { caregiverPatch } from '../caregivers/schemas';
import { command } from '../change/command';
import type { Draft } from '../change/draft';
import type { ActorMoment } from '../change/moment';
import { LIMITS } from '../common/limits';
import { applyPatch } from '../common/patch';
import { assertRoom, forbidden, found, invalid } from '../common/refusal';
import { assertMay } from '../common/rights';
import { memberName } from '../sync/snapshot';
import { laterOf, plusDays } from '../time/dates';
import { instantAt, todayAt } from '../time/wallClock';
import { record } from './activity';
import {
  ageOf,
  caregiver,
  type Child,
  child,
  childInput,
  childPatch,
  family as familyRecord,
  familyPatch,
} from './schemas';

function born(one: Child, { today }: Draft): Child {
  if (ageOf(one, today) < 0) throw invalid({ birthYear: 'That year is still to come.' });
  return one;
}

/** It takes effect on arrival. On a device the days follow once the server has sent the offsets. */
function changeTimeZone(family: Draft, typed: string, { actor, arrivedAt }: ActorMoment): void {
  assertMay(actor, 'own', 'change its time zone');
  const { today } = family;
  const { name, offsets } = family.data.lookUpZone?.(typed) ?? { name: typed, ...family };
  const tomorrow = plusDays(today, 1);
  if (instantAt(offsets, tomorrow) < instantAt(family.offsets, tomorrow)) {
    const yesterday = plusDays(todayAt(offsets, arrivedAt, today), -1);
    family.update({ cutShortUntil: laterOf(today, yesterday) });
  }
  family.update({ timeZone: name, zoneChangedOn: today });
  family.offsets = offsets;
  // Saved again, so that reminders keep their wall-clock time.
  for (const one of family.instances.where(({ status }) => status === 'open')) {
    family.instances.put(one);
  }
  record(family, { kind: 'zone_changed', name });
}

export const familyCommands = {
  updateFamily: command(
    {
      method: 'PATCH',
      path: '/family',
      summary: 'Rename the family or, as its owner, change its time zone',
      needs: 'edit',
      body: familyPatch,
      response: familyRecord,
    },
    {
      reads: ({ body }) => (body.timeZone ? { plans: 'all' } : {}),
      apply(family, { body }, moment) {
        const { name, timeZone } = applyPatch(familyRecord.parse(family.details), body);
        if (timeZone !== family.details.timeZone) changeTimeZone(family, timeZone, moment);
        if (name !== family.details.name) {
          family.update({ name });
          record(family, { kind: 'family_renamed', title: name });
        }
        return family.details;
      },
      label: ({ body }) => (body.timeZone ? 'Change the time zone' : 'Rename the family'),
      subjects: () => ['family'],
    },
  ),

  updateCaregiver: command(
    {
      method: 'PATCH',
      path: '/caregivers/:id',
      summary: 'Change your own name',
      needs: 'manageSelf',
      body: caregiverPatch,
      response: caregiver,
    },
    {
      apply(family, { id, body }, { actor }) {
        const me = found(
          family.members().find((one) => one.id === id),
          'caregiver',
        );
        if (id !== actor.id) throw forbidden('You can only change your own name.');
        const { displayName } = applyPatch(caregiver.parse(me), body);
        if (displayName === me.displayName) return me;
        record(family, { kind: 'renamed', was: me.displayName });
        return family.caregivers.put({ ...me, displayName });
      },
      label: () => 'Change your name',
    },
  ),

  createChild: command(
    {
      method: 'POST',
      path: '/children',
      summary: 'Add a child',
      needs: 'edit',
      body: childInput,
      response: child,
    },
    {
      apply(family, { body }, moment) {
        assertRoom(
          family.children.where().length,
          LIMITS.childrenPerFamily,
          'children in a family',
        );
        const added = {
          ...body,
          id: body.id ?? moment.id,
          familyId: family.details.id,
          pairedDeviceId: null,
          points: 0,
          streakDays: 0,
          lastFullDay: null,
          approvedCount: 0,
          locationClearedAt: null,
          createdAt: moment.now,
        };
        record(family, { kind: 'child_added' }, [added.id]);
        return family.children.add(born(added, family));
      },
      label: ({ body }) => `Add ${body.name}`,
    },
  ),

  updateChild: command(
    {
      method: 'PATCH',
      path: '/children/:id',
      summary: 'Change a child',
      needs: 'edit',
      body: childPatch,
      response: child,
    },
    {
      apply(family, { id, body }) {
        const before = family.child(id);
        const edited = born(applyPatch(before, body), family);
        if (!dequal(edited, before)) record(family, { kind: 'child_edited' }, [id]);
        return family.children.put(edited);
      },
      label: ({ id }, view) => `Edit ${memberName(view, id)}`,
    },
  ),
};
