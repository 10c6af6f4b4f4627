import { defineEndpoints } from '../common/endpoint';

export const reportEndpoints = defineEndpoints({});
