import { defineEndpoints } from '../common/endpoint';

export const subscriptionEndpoints = defineEndpoints({});
