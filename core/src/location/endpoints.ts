import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { done } from '../common/fields';
import { careLinkStatus, locationPoint, newCareLink, routeQuery, shownCareLink } from './schemas';

export const locationEndpoints = defineEndpoints({
  getCareLink: {
    method: 'GET',
    path: '/children/:id/care-link',
    summary: 'Whether a child’s care app is set up',
    needs: 'seeLocation',
    response: careLinkStatus,
  },
  createCareLink: {
    method: 'POST',
    path: '/children/:id/care-link',
    summary: 'Make the secret for a child’s care app, which cancels the last',
    needs: 'editLocation',
    query: shownCareLink,
    response: newCareLink,
    secret: true,
  },
  revokeCareLink: {
    method: 'DELETE',
    path: '/children/:id/care-link',
    summary: 'Cancel the secret of a child’s care app',
    needs: 'editLocation',
    query: shownCareLink,
    response: done,
    whenExpired: true,
  },
  getPosition: {
    method: 'GET',
    path: '/children/:id/position',
    summary: 'The last position of a child',
    needs: 'seeLocation',
    response: z.object({ position: locationPoint.nullable() }),
    whenExpired: false,
  },
  getRoute: {
    method: 'GET',
    path: '/children/:id/route',
    summary: 'The points of a child’s day, oldest first',
    needs: 'seeLocation',
    query: routeQuery,
    response: z.object({ points: z.array(locationPoint) }),
    whenExpired: false,
  },
  clearLocationHistory: {
    method: 'DELETE',
    path: '/children/:id/location-history',
    summary: 'Delete the points and zone alerts of a child',
    needs: 'editLocation',
    response: done,
    whenExpired: true,
  },
});
