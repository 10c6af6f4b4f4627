import { defineEndpoints } from '../common/endpoint';
import { pageOf, pageQuery } from '../common/fields';
import { adjustmentInput, pointEntry } from './schemas';

export const pointEndpoints = defineEndpoints({
  listPoints: {
    method: 'GET',
    path: '/children/:id/points',
    summary: 'The point history of a child',
    access: 'member',
    query: pageQuery,
    response: pageOf(pointEntry),
  },
  adjustPoints: {
    method: 'POST',
    path: '/children/:id/points',
    summary: 'Add or take away points, with a note',
    access: 'caregiver',
    body: adjustmentInput,
    response: pointEntry,
  },
});
