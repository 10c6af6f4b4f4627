import { defineEndpoints } from '../common/endpoint';

export const alertEndpoints = defineEndpoints({});
