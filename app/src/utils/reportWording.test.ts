import { childView, standInSource, weeklyReport, withView } from '@chores/core';
import { IDS, sampleFamily } from '@test/sampleFamily';
import { headlineOf, statementLines } from './report';

function weekWith(points) {
  const family = sampleFamily();
  const view = childView(family, IDS.mia);
  const source = withView(standInSource(view, family.today, undefined)!, view);
  const report = weeklyReport(source, family.offsets);
  const entries = [{ reason: 'withdraw' }, { reason: 'refund' }];
  return { ...report, entries, points: { ...report.points, ...points } };
}

test.each([
  [1, 'Points spent', ['Spent on rewards', -30], ['Put in the piggy bank', -80]],
  [-1, 'Points refunded', ['Refunded for rewards', 30], ['Taken from the piggy bank', 80]],
])('spending and saving of sign %i are named by their direction', (sign, label, spent, saved) => {
  const report = weekWith({ spent: 30 * sign, saved: 80 * sign });
  expect(headlineOf('spent', report)).toMatchObject({ label, now: 30 });
  const lines = statementLines(report).map((line) => [line.label, line.change]);
  expect(lines.slice(1)).toEqual([spent, saved]);
});
