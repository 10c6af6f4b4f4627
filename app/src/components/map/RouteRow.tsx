import { LIMITS, plusDays, wallClock } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import { messageOf } from '@/api/errors';
import { Icon, IconButton, IconCircle, ListRow, Sheet, Text, Touchable } from '@/components/common';
import { useShades } from '@/hooks/useColors';
import { useFamily } from '@/hooks/useFamily';
import type { useRoute } from '@/hooks/useLocation';
import { useNow, useZoneLabel } from '@/hooks/useTime';
import { formatDate, formatDay, formatTime, WEEKDAYS } from '@/utils/dates';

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
function DayCalendar({ value, today, onChange }: DayCalendarProps) {
  const [month, setMonth] = useState(monthOf(value));
  const earliest = plusDays(today, -LIMITS.locationDays);
  return (
    <View className="-mx-3 gap-1">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          repeats
          disabled={month <= earliest}
          onPress={() => setMonth(monthOf(plusDays(month, -1)))}
        />
        <Text variant="strong" center className="flex-1">
          {formatDate(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          repeats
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

interface RouteRowProps {
  date: string;
  route: ReturnType<typeof useRoute>;
  onChange: (date: string) => void;
}

/** Says which day's route is drawn, and opens the calendar. */
export function RouteRow({ date, route: { points, error }, onChange }: RouteRowProps) {
  const { today, offsets } = useFamily(({ today, offsets }) => ({ today, offsets }));
  const now = useNow();
  const zoneLabel = useZoneLabel(points?.[0]?.at ?? now);
  const [choosing, setChoosing] = useState(false);

  function summary(): string {
    if (!points) return error ? messageOf(error) : 'Loading…';
    if (points.length === 0) return 'No route on this day';
    const ends = [...points.slice(0, 1), ...points.slice(-1)];
    const times = ends.map(({ at }) => formatTime(wallClock(offsets, at).time));
    const span = [...new Set(times)].join(' – ');
    return zoneLabel ? `${span} ${zoneLabel}` : span;
  }

  return (
    <>
      <ListRow
        title={`Route: ${formatDay(date, today)}`}
        subtitle={summary()}
        leading={<IconCircle icon="footsteps" />}
        trailing={<Icon name="calendar-outline" tone="brand" />}
        onPress={() => setChoosing(true)}
      />
      <Sheet title="Choose a day" visible={choosing} onClose={() => setChoosing(false)}>
        <DayCalendar
          value={date}
          today={today}
          onChange={(day) => {
            setChoosing(false);
            onChange(day);
          }}
        />
        <Text variant="caption" center>
          Routes are kept for {LIMITS.locationDays} days.
        </Text>
      </Sheet>
    </>
  );
}
