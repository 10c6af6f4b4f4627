import { LIMITS, plusDays } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import { IconButton, Text, Touchable, useShades } from '@/components/common';
import { formatDate, WEEKDAYS } from '@/utils/dates';

// The library's own header and days are too small to tap, and a screen reader cannot use them on
// the web, so it only lays the month out.

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, state, marking, onPress }: DayProps) {
  const { fill, on } = useShades('brand');
  if (!date) return null;
  const selected = marking?.selected === true;
  const disabled = state === 'disabled';
  return (
    <Touchable
      aria-label={`${formatDate(date.dateString, 'EEEE d MMMM')}${selected ? ', shown' : ''}`}
      disabled={disabled}
      feedback="select"
      onPress={() => onPress?.(date)}
      className={`h-11 w-11 items-center justify-center rounded-full ${disabled ? 'opacity-30' : ''}`}
      style={{ backgroundColor: selected ? fill : 'transparent' }}
    >
      <Text variant="strong" color={selected ? on : undefined}>
        {date.day}
      </Text>
    </Touchable>
  );
}

function Weekdays() {
  return (
    <View aria-hidden className="flex-row">
      {WEEKDAYS.map(({ short }) => (
        <Text key={short} variant="tiny" tone="muted" center className="flex-1">
          {short}
        </Text>
      ))}
    </View>
  );
}

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const EDGE_TO_EDGE = { paddingLeft: 0, paddingRight: 0 };
const monthOf = (day: string) => `${day.slice(0, 7)}-01`;

interface DayCalendarProps {
  value: string;
  today: string;
  onChange: (day: string) => void;
}

/** The days whose routes are still kept. */
export function DayCalendar({ value, today, onChange }: DayCalendarProps) {
  const [month, setMonth] = useState(monthOf(value));
  const earliest = plusDays(today, -LIMITS.locationDays);
  return (
    <View className="-mx-3 gap-1">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= earliest}
          onPress={() => setMonth(monthOf(plusDays(month, -1)))}
        />
        <Text variant="strong" center className="flex-1">
          {formatDate(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= monthOf(today)}
          onPress={() => setMonth(monthOf(plusDays(month, 31)))}
        />
      </View>
      <Calendar
        initialDate={month}
        minDate={earliest}
        maxDate={today}
        firstDay={1}
        hideExtraDays
        markedDates={{ [value]: { selected: true } }}
        onDayPress={({ dateString }) => onChange(dateString)}
        customHeader={Weekdays}
        dayComponent={Day}
        theme={THEME}
        style={EDGE_TO_EDGE}
      />
    </View>
  );
}
