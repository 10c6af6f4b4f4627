import { earliestChangeableDay, found, historyStart, weekFigures, weekStartOf } from '@chores/core';
import type { Router } from '../../middleware/router';
import { findReportSource } from './queries';

export function reportRoutes(router: Router): void {
  router.read('getReport', async ({ db, family, today, offsets }, { id: childId, query }) => {
    const weekStart = weekStartOf(query.week ?? today);
    const [rows] = await findReportSource(db, {
      familyId: family.id,
      childId,
      weekStart,
      historyStart: historyStart(weekStart, today),
      changeableFrom: earliestChangeableDay(today),
    });
    const source = { childId, weekStart, today, ...found(rows, 'child') };
    return { ...weekFigures(source, offsets), source };
  });
}
