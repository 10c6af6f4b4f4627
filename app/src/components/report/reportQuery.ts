import { apiQuery } from '@/hooks/useApi';

/** `weekStart` is always a Monday, so that a week has one stored answer. */
export const reportQuery = (childId: string, weekStart: string) =>
  apiQuery('getReport', { id: childId, query: { week: weekStart } });
