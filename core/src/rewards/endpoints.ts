import { defineEndpoints } from '../common/endpoint';

export const rewardEndpoints = defineEndpoints({});
