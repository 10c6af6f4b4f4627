import { LIMITS, wallClock } from '@chores/core';
import { useState } from 'react';
import { messageOf } from '@/api';
import { Icon, IconCircle, ListRow, Sheet, Text } from '@/components/common';
import { useFamily, useNow } from '@/hooks/data';
import { useZoneLabel } from '@/hooks/useFamilyTime';
import { formatDay, formatTime } from '@/utils/dates';
import { DayCalendar } from './DayCalendar';
import type { useRoute } from './useLocation';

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
