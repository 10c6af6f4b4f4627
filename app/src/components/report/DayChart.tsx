import type { ReportDay } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Section, SegmentedControl, useColors } from '@/components/common';
import { formatDate } from '@/utils/dates';
import { plural } from '@/utils/text';
import { Bars, Cap, type Column } from './Bars';
import type { PartProps } from './details';
import { DayOffIcon, Legend, markOf } from './Mark';
import { ASSIGNED, countsInWords } from './wording';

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
