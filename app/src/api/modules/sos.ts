import { acknowledged, memberName, newSos } from '@chores/core';
import { put, recordIn } from '../../offline/view/records';
import { defineEdits } from '../edits';

export const sosEdits = defineEdits({
  sendSos: {
    urgent: true,
    pin: ({ body }, _, { now }) => ({ body: { at: now, ...body } }),
    replay(draft, { body }, { id, now, actor }) {
      put(
        draft.sosEvents,
        newSos({ id, at: now, ...body, childId: actor.id, position: null }, now),
      );
    },
    describe: () => 'SOS',
    subjects: ({ body }, moment) => [body.id ?? moment.id],
  },
  acknowledgeSos: {
    urgent: true,
    replay(draft, { id }, { actor, now }) {
      put(draft.sosEvents, acknowledged(recordIn(draft.sosEvents, id, 'SOS'), actor.id, now));
      const alert = draft.alerts.find(({ type, refId }) => type === 'sos' && refId === id);
      if (alert) Object.assign(alert, { undecided: false, read: true });
    },
    describe: ({ id }, view) =>
      `Acknowledge the SOS from ${memberName(view, recordIn(view.sosEvents, id, 'SOS').childId)}`,
    subjects: ({ id }) => [id],
  },
});
