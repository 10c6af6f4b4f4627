import { editedChild, memberName, newChild } from '@chores/core';
import { put, recordIn } from '../../offline/view/records';
import { defineEdits } from '../edits';

export const childEdits = defineEdits({
  createChild: {
    replay(draft, { body }, moment) {
      const family = { id: draft.family.id, childCount: draft.children.length };
      put(draft.children, newChild(body, family, moment));
    },
    describe: ({ body }) => `Add ${body.name}`,
    subjects: ({ body }, moment) => [body.id ?? moment.id],
  },
  updateChild: {
    replay(draft, { id, body }, moment) {
      put(draft.children, editedChild(recordIn(draft.children, id, 'child'), body, moment));
    },
    describe: ({ id }, view) => `Edit ${memberName(view, id)}`,
    subjects: ({ id }) => [id],
  },
});
