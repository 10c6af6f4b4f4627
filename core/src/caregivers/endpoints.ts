import { defineEndpoints } from '../common/endpoint';

export const caregiverEndpoints = defineEndpoints({});
