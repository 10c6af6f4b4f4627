import { adjustment, memberName, plural } from '@chores/core';
import { movePoints } from '../../offline/view/points';
import { defineEdits } from '../edits';

export const pointEdits = defineEdits({
  adjustPoints: {
    replay(draft, { id, body }, moment) {
      movePoints(draft, adjustment(id, body, moment), moment);
    },
    describe({ id, body: { delta } }, view) {
      const points = plural(Math.abs(delta), 'point');
      const name = memberName(view, id);
      return delta > 0 ? `Give ${name} ${points}` : `Take ${points} from ${name}`;
    },
    subjects: ({ id, body }, moment) => [id, body.id ?? moment.id],
  },
});
