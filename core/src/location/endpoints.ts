import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { done } from '../common/fields';
import {
  careLinkStatus,
  locationPoint,
  newCareLink,
  routeQuery,
  zone,
  zoneInput,
  zonePatch,
} from './schemas';

export const locationEndpoints = defineEndpoints({
  getCareLink: {
    method: 'GET',
    path: '/children/:id/care-link',
    summary: 'Whether a child’s care app is set up',
    access: 'caregiver',
    response: careLinkStatus,
  },
  createCareLink: {
    method: 'POST',
    path: '/children/:id/care-link',
    summary: 'Make the secret for a child’s care app, which cancels the last',
    access: 'caregiver',
    response: newCareLink,
    secret: true,
  },
  revokeCareLink: {
    method: 'DELETE',
    path: '/children/:id/care-link',
    summary: 'Cancel the secret of a child’s care app',
    access: 'caregiver',
    response: done,
    whenExpired: true,
  },
  getPosition: {
    method: 'GET',
    path: '/children/:id/position',
    summary: 'The last position of a child',
    access: 'caregiver',
    response: z.object({ position: locationPoint.nullable() }),
    whenExpired: false,
  },
  getRoute: {
    method: 'GET',
    path: '/children/:id/route',
    summary: 'The points of a child’s day, oldest first',
    access: 'caregiver',
    query: routeQuery,
    response: z.object({ points: z.array(locationPoint) }),
    whenExpired: false,
  },
  clearLocationHistory: {
    method: 'DELETE',
    path: '/children/:id/location-history',
    summary: 'Delete the points and zone alerts of a child',
    access: 'caregiver',
    response: done,
    whenExpired: true,
  },
  createZone: {
    method: 'POST',
    path: '/zones',
    summary: 'Add a zone for a child',
    access: 'caregiver',
    body: zoneInput,
    response: zone,
  },
  updateZone: {
    method: 'PATCH',
    path: '/zones/:id',
    summary: 'Edit a zone',
    access: 'caregiver',
    body: zonePatch,
    response: zone,
  },
  deleteZone: {
    method: 'DELETE',
    path: '/zones/:id',
    summary: 'Delete a zone',
    access: 'caregiver',
    response: done,
  },
});
