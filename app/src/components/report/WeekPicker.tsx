import { daysBetween, plusDays, weekEndOf } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, Sheet, Text } from '@/components/common';
import { formatDate, formatDateRange } from '@/utils/dates';
import type { Week } from './useWeek';

const YEAR = 'YYYY'.length;
const MONTH = 'YYYY-MM'.length;

/** The years or months that these Mondays fall in. */
const periodsOf = (mondays: string[], length: number) => [
  ...new Set(mondays.map((monday) => monday.slice(0, length))),
];

/** Every week since the family began, a year at a time and the latest month first. */
export function WeekPicker({ week, onClose }: { week: Week; onClose: () => void }) {
  const [year, setYear] = useState(week.start.slice(0, YEAR));
  const mondays = Array.from({ length: daysBetween(week.first, week.current) / 7 + 1 }, (_, back) =>
    plusDays(week.current, -7 * back),
  );
  const within = (period: string) => mondays.filter((monday) => monday.startsWith(period));
  const years = periodsOf(mondays, YEAR);
  const byYear = mondays.length > 26 && years.length > 1;

  function pick(monday: string) {
    onClose();
    week.show(monday);
  }

  return (
    <Sheet title="Choose a week" onClose={onClose}>
      {byYear && (
        <ChipRow label="Year" scroll>
          {years.map((one) => (
            <Chip
              key={one}
              label={one}
              tone="info"
              selected={one === year}
              onPress={() => setYear(one)}
            />
          ))}
        </ChipRow>
      )}
      {periodsOf(byYear ? within(year) : mondays, MONTH).map((month) => {
        const name = formatDate(`${month}-01`, 'MMMM yyyy');
        return (
          <View key={month} className="gap-2">
            <Text variant="label" tone="muted">
              {name}
            </Text>
            <ChipRow label={name}>
              {within(month)
                .reverse()
                .map((monday) => (
                  <Chip
                    key={monday}
                    label={formatDateRange(monday, weekEndOf(monday))}
                    selected={monday === week.start}
                    onPress={() => pick(monday)}
                  />
                ))}
            </ChipRow>
          </View>
        );
      })}
    </Sheet>
  );
}
