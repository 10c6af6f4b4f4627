import {
  type Answer,
  earliestChangeableDay,
  type Endpoints,
  found,
  historyStart,
  weekFigures,
  weekStartOf,
} from '@chores/core';
import { LruMap } from 'toad-cache';
import type { Read } from '../../middleware/read';
import type { Router } from '../../middleware/router';
import { findReportSource } from './queries';

type Report = Answer<Endpoints['getReport']>;

/** A few megabytes. */
const REPORTS_KEPT = 200;

async function readReport(
  { db, family, today, offsets }: Read,
  childId: string,
  weekStart: string,
) {
  const [rows] = await findReportSource(db, {
    familyId: family.id,
    childId,
    weekStart,
    historyStart: historyStart(weekStart, today),
    changeableFrom: earliestChangeableDay(today),
  });
  const source = { childId, weekStart, today, ...found(rows, 'child') };
  return { ...weekFigures(source, offsets), source };
}

export function reportRoutes(router: Router): void {
  // Every caregiver's device asks for the same weeks. Any change raises the family's version.
  const known = new LruMap<Report>(REPORTS_KEPT);

  router.read('getReport', async (read, { id, query }) => {
    const weekStart = weekStartOf(query.week ?? read.today);
    const key = [read.family.id, read.family.version, id, weekStart].join();
    const report = known.get(key) ?? (await readReport(read, id, weekStart));
    known.set(key, report);
    return report;
  });
}
