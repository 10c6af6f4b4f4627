import { closeDay, instantAt, plusDays } from '@chores/core';
import { familyOffsets } from '../../timeZones';
import type { Duty } from '../../write/duty';
import { touchDays } from '../points/days';
import { saveInstances } from './instances';
import { planToday } from './planning';
import { currentInstances } from './queries';

/** At the family's midnight, open work becomes missed and the new day's work is created. */
export const turnDay: Duty = {
  dueAt: (family) => instantAt(familyOffsets(family), plusDays(family.today, 1)),

  async run(change) {
    const { today: ended, cutShortUntil, subStatus } = change.family;
    change.updateFamily({ today: plusDays(ended, 1) });
    // Work that was approved early joins the streak when its date comes.
    for (const child of change.children) touchDays(change, child.id);
    if (change.children.length === 0) return;

    const cutShort = cutShortUntil !== null && ended <= cutShortUntil;
    saveInstances(change, closeDay(await currentInstances(change, ended), change, cutShort));
    if (subStatus !== 'expired') await planToday(change);
  },
};
