import { editedZone, newZone, quoted, type Zone } from '@chores/core';
import { plain, put, recordIn, removeWhere } from '../../offline/view/records';
import { defineEdits } from '../edits';

function nameOf(zones: Zone[], id: string): string {
  const zone = zones.find((one) => one.id === id);
  return zone ? `the zone ${quoted(zone.name)}` : 'a zone';
}

// The snapshot holds no points, so the server alone can say whether the child is in a new zone.
export const locationEdits = defineEdits({
  createZone: {
    replay(draft, { body }, moment) {
      const child = recordIn(draft.children, body.childId, 'child');
      const zoneCount = plain(draft.zones).filter(({ childId }) => childId === child.id).length;
      put(draft.zones, newZone(body, { zoneCount, lastGoodPoint: null }, moment));
    },
    describe: ({ body }) => `Add the zone ${quoted(body.name)}`,
    subjects: ({ body }, moment) => [body.id ?? moment.id],
  },
  updateZone: {
    replay(draft, { id, body }) {
      put(draft.zones, editedZone(recordIn(draft.zones, id, 'zone'), body, null));
    },
    describe: ({ id }, view) => `Edit ${nameOf(view.zones, id)}`,
    subjects: ({ id }) => [id],
  },
  deleteZone: {
    replay(draft, { id }) {
      recordIn(draft.zones, id, 'zone');
      removeWhere(draft.zones, (zone) => zone.id === id);
    },
    describe: ({ id }, view) => `Delete ${nameOf(view.zones, id)}`,
    subjects: ({ id }) => [id],
  },
});
