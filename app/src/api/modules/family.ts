import { applyPatch, forbidden } from '@chores/core';
import { plain } from '../../offline/view/records';
import { defineEdits } from '../edits';

export const familyEdits = defineEdits({
  updateFamily: {
    // The days follow a new zone once the server has looked up its offsets.
    replay(draft, { body }, { actor }) {
      const changed = applyPatch(plain(draft.family), body);
      if (changed.timeZone !== draft.family.timeZone && actor.role !== 'owner') {
        throw forbidden('Only the owner of the family can change its time zone.');
      }
      draft.family = changed;
    },
    describe: ({ body }) => (body.timeZone ? 'Change the time zone' : 'Rename the family'),
    subjects: () => ['family'],
  },
});
