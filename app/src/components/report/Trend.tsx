import { TREND_WEEKS, type WeeklyReport } from '@chores/core';
import { Card, Section, Text, useShades } from '@/components/common';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatDate } from '@/utils/dates';
import { plural } from '@/utils/text';
import { Bars, Cap, type Column } from './Bars';
import type { Week } from './useWeek';
import { doneOf, percent, weekDates } from './wording';

/** One week alone is no trend, so it appears with the second. */
export function Trend({
  report,
  week,
  color,
}: {
  report: WeeklyReport;
  week: Week;
  color: string;
}) {
  const { bright } = useShades('brand', color);
  const narrow = useIsNarrow();
  if (report.trend.filter(({ rate }) => rate !== null).length < 2) return null;

  const weeks = report.trend.filter(({ weekStart }) => weekStart >= week.first);
  const columns = weeks.map((one): Column => {
    const { weekStart, rate, points } = one;
    const shown = weekStart === report.weekStart;
    const words =
      rate === null
        ? 'nothing due'
        : `${rate}%, ${doneOf(one)} done, ${plural(points.earned, 'point')} earned`;
    return {
      key: weekStart,
      parts: [{ value: rate ?? 0, color: shown ? bright : `${bright}77` }],
      cap: <Cap text={narrow ? String(rate ?? '–') : percent(rate)} />,
      label: formatDate(weekStart, 'd MMM').replace(' ', '\n'),
      spoken: `Week of ${weekDates(weekStart, report.today)}: ${words}`,
      highlighted: shown,
      onPress: () => week.show(weekStart),
    };
  });

  return (
    <Section title={`${TREND_WEEKS}-week trend`}>
      <Card padded={false} className="gap-2 px-2 py-3">
        <Bars label="Tasks done in each week" columns={columns} max={100} />
        <Text variant="caption" center>
          % of tasks done. Tap a week to open it.
        </Text>
      </Card>
    </Section>
  );
}
