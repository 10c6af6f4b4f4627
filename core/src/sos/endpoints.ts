import { defineEndpoints } from '../common/endpoint';

export const sosEndpoints = defineEndpoints({});
