import { defineEndpoints } from '../common/endpoint';

export const lessonEndpoints = defineEndpoints({});
