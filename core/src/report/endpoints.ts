import { defineEndpoints } from '../common/endpoint';
import { reportAnswer, reportQuery } from './schemas';

export const reportEndpoints = defineEndpoints({
  getReport: {
    method: 'GET',
    path: '/children/:id/report',
    summary: 'A child’s week, Monday to Sunday',
    access: 'caregiver',
    query: reportQuery,
    response: reportAnswer,
  },
});
