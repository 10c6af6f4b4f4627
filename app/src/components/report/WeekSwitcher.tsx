import { daysBetween, plusDays, weekEndOf } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, Icon, IconButton, Sheet, Text, Touchable } from '@/components/common';
import type { Week } from '@/hooks/useReports';
import { formatDate, formatDateRange } from '@/utils/dates';
import { weekDates } from '@/utils/report';

const YEAR = 'YYYY'.length;
const MONTH = 'YYYY-MM'.length;

/** The years or months that these Mondays fall in. */
const periodsOf = (mondays: string[], length: number) => [
  ...new Set(mondays.map((monday) => monday.slice(0, length))),
];

/** Every week since the family began, a year at a time and the latest month first. */
function WeekPicker({ week, onClose }: { week: Week; onClose: () => void }) {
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

function weekName({ start, current }: Week): string {
  const back = daysBetween(start, current) / 7;
  return ['This week', 'Last week'][back] ?? `${back} weeks ago`;
}

export function WeekSwitcher({ week }: { week: Week }) {
  const [picking, setPicking] = useState(false);
  const { start, first, current, show } = week;
  const dates = weekDates(start, current);
  const isCurrent = start === current;
  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        aria-label={`${weekName(week)}, ${dates}. Choose a week`}
        onPress={() => setPicking(true)}
        className="min-h-11 flex-1 justify-center"
      >
        <View className="flex-row items-center gap-1">
          <Text variant="strong" weight="heavy" tone="brand" className="shrink">
            {weekName(week)}
          </Text>
          <Icon name="chevron-down" size={16} tone="brand" />
        </View>
        <Text variant="caption">{dates}</Text>
      </Touchable>
      {!isCurrent && (
        <IconButton
          icon="today-outline"
          label="Back to this week"
          tone="brand"
          onPress={() => show(current)}
        />
      )}
      <IconButton
        icon="chevron-back"
        label="Previous week"
        repeats
        tone="brand"
        variant="tint"
        disabled={start === first}
        onPress={() => show(plusDays(start, -7))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next week"
        repeats
        tone="brand"
        variant="tint"
        disabled={isCurrent}
        onPress={() => show(plusDays(start, 7))}
      />
      {picking && <WeekPicker week={week} onClose={() => setPicking(false)} />}
    </View>
  );
}
