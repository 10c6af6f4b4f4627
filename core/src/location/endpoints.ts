import { defineEndpoints } from '../common/endpoint';

export const locationEndpoints = defineEndpoints({});
