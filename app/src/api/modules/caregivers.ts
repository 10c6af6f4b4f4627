import { renamedCaregiver } from '@chores/core';
import { put, recordIn } from '../../offline/view/records';
import { defineEdits } from '../edits';

export const caregiverEdits = defineEdits({
  updateCaregiver: {
    replay(draft, { id, body }, { actor }) {
      const renamed = renamedCaregiver(recordIn(draft.caregivers, id, 'caregiver'), body, actor);
      put(draft.caregivers, renamed);
      draft.me.displayName = renamed.displayName;
    },
    describe: () => 'Change your name',
    subjects: ({ id }) => [id],
  },
});
