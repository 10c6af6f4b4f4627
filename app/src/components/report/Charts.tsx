import { type ReportDay, TREND_WEEKS, type WeeklyReport } from '@chores/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { Card, Icon, Section, SegmentedControl, Text, Touchable } from '@/components/common';
import { GUTTER } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { useColors, useShades } from '@/hooks/useColors';
import { useColumnWidth, useIsNarrow } from '@/hooks/useLayout';
import type { Week } from '@/hooks/useReports';
import { formatDate } from '@/utils/dates';
import {
  ASSIGNED,
  countsInWords,
  doneOf,
  type PartProps,
  percent,
  weekDates,
} from '@/utils/report';
import { plural } from '@/utils/text';
import { DayOffIcon, Legend, markOf } from './Mark';

const HEIGHT = 130;
const HEADROOM = 24;
/** The border and padding of the card around it, on both sides. */
const CARD_EDGES = 18;
const ICON = 14;

interface Column {
  key: string;
  /** From the foot up. An icon tells the parts apart without their colour. */
  parts: { value: number; color: string; icon?: { name: IconName; color: string } }[];
  /** On top of the bar. */
  cap: ReactNode;
  label: string;
  /** All that the column shows, for screen readers. */
  spoken: string;
  highlighted?: boolean;
  onPress: () => void;
}

const totalOf = ({ parts }: Column) => parts.reduce((sum, { value }) => sum + value, 0);

/**
 * A stacked bar chart. The library's bars have no names and take taps only where they are drawn,
 * so a labelled, full-height button lies over each.
 */
function Bars({ label, columns, max }: { label: string; columns: Column[]; max?: number }) {
  const width = useColumnWidth() - 2 * GUTTER - CARD_EDGES;
  const step = width / columns.length;
  const barWidth = Math.min(32, Math.round(step * 0.64));
  const top = max ?? Math.max(1, ...columns.map(totalOf));
  const heightOf = (value: number) => (HEIGHT * value) / top;

  const stackData = columns.map(({ parts }) => {
    const stacks = parts
      .filter(({ value }) => value > 0)
      .map(({ value, color, icon }, index) => ({
        value,
        color,
        marginBottom: index > 0 ? 1.5 : 0,
        innerBarComponent: () =>
          icon && heightOf(value) >= ICON + 4 ? (
            <View className="flex-1 items-center justify-center">
              <Icon {...icon} size={ICON} />
            </View>
          ) : null,
      }));
    return { stacks: stacks.length > 0 ? stacks : [{ value: 0, color: 'transparent' }] };
  });

  return (
    <View role="group" aria-label={label}>
      <View
        aria-hidden
        className="absolute overflow-hidden border-b border-line"
        style={{
          width,
          height: HEIGHT + HEADROOM + 1,
          paddingTop: HEADROOM,
          paddingLeft: (step - barWidth) / 2,
          pointerEvents: 'none',
        }}
      >
        <BarChart
          stackData={stackData}
          width={width}
          height={HEIGHT}
          maxValue={top}
          barWidth={barWidth}
          spacing={step - barWidth}
          initialSpacing={0}
          endSpacing={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          yAxisExtraHeight={0}
          stackBorderTopLeftRadius={7}
          stackBorderTopRightRadius={7}
          hideYAxisText
          hideRules
          disablePress
          disableScroll
        />
      </View>
      <View className="flex-row">
        {columns.map((column) => (
          <Touchable
            key={column.key}
            aria-label={column.spoken}

            onPress={column.onPress}
            className="flex-1 items-center gap-1.5"
          >
            <View
              className="items-center justify-end"
              style={{ height: HEIGHT + HEADROOM, paddingBottom: heightOf(totalOf(column)) + 3 }}
            >
              {column.cap}
            </View>
            <View className={`rounded-lg px-1 py-0.5 ${column.highlighted ? 'bg-brand-tint' : ''}`}>
              <Text
                variant="tiny"
                center
                tone={column.highlighted ? 'brand' : 'muted'}
                maxFontSizeMultiplier={1.1}
              >
                {column.label}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function Cap({ text }: { text: string }) {
  return (
    <Text variant="tiny" tone="neutral" maxFontSizeMultiplier={1.1}>
      {text}
    </Text>
  );
}

const MEASURES = [
  { value: 'tasks', label: 'Tasks' },
  { value: 'points', label: 'Points' },
] as const;

export function DayChart({ report, show }: PartProps) {
  const theme = useColors();
  const [measure, setMeasure] = useState<'tasks' | 'points'>('tasks');

  const drawn = {
    tasks: (day: ReportDay) => ({
      parts: ASSIGNED.map((outcome) => ({ value: day[outcome], ...markOf(outcome, theme) })),
      text: day.assigned > 0 ? `${day.done}/${day.assigned}` : '',
      words: day.date > report.today ? 'still to come' : countsInWords(day),
    }),
    points: ({ earned, assigned }: ReportDay) => ({
      parts: [{ value: earned, color: theme.points.bright }],
      text: earned + assigned > 0 ? String(earned) : '',
      words: plural(earned, 'point'),
    }),
  }[measure];

  const columns = report.days.map((day): Column => {
    const { date } = day;
    const { parts, text, words } = drawn(day);
    const off = report.daysOff.includes(date);
    return {
      key: date,
      parts,
      cap: off && text === '' ? <DayOffIcon /> : <Cap text={text} />,
      label: `${formatDate(date, 'EEE')}\n${off ? 'off' : formatDate(date, 'd')}`,
      spoken: `${formatDate(date, 'EEEE')}: ${off ? 'day off, ' : ''}${words}`,
      highlighted: date === report.today,
      onPress: () => show({ of: 'day', date }),
    };
  });

  return (
    <Section title="Day by day">
      <Card padded={false} className="gap-3 px-2 py-3">
        <View className="px-1">
          <SegmentedControl
            label="Chart of"
            options={MEASURES}
            value={measure}
            onChange={setMeasure}
          />
        </View>
        <Bars
          label={`${measure === 'tasks' ? 'Tasks' : 'Points earned'} on each day`}
          columns={columns}
        />
        <Legend outcomes={measure === 'tasks' ? ASSIGNED : []} dayOff={report.daysOff.length > 0} />
      </Card>
    </Section>
  );
}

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
