import { daysOffIn, excuseDaysOff, isDayOff, memberName, takeBackDaysOff } from '@chores/core';
import { changeStatuses } from '../../offline/view/instances';
import { plain, recordIn, removeWhere } from '../../offline/view/records';
import { defineEdits } from '../edits';

export const dayOffEdits = defineEdits({
  giveDaysOff: {
    replay(draft, { id, body }, moment) {
      const days = daysOffIn(recordIn(draft.children, id, 'child').id, body, moment);
      const known = plain(draft.daysOff);
      draft.daysOff.push(...days.filter(({ date }) => !isDayOff(known, id, date)));
      changeStatuses(draft, excuseDaysOff(plain(draft.instances), days, moment), moment);
    },
    describe: ({ id }, view) => `Days off for ${memberName(view, id)}`,
    subjects: ({ id }) => [id],
  },
  cancelDaysOff: {
    replay(draft, { id, body }, moment) {
      const days = daysOffIn(recordIn(draft.children, id, 'child').id, body, moment);
      removeWhere(draft.daysOff, ({ childId, date }) => isDayOff(days, childId, date));
      changeStatuses(draft, takeBackDaysOff(plain(draft.instances), days, moment), moment);
    },
    describe: ({ id }, view) => `Take back days off for ${memberName(view, id)}`,
    subjects: ({ id }) => [id],
  },
});
