import { daysBetween, plusDays } from '@chores/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '@/components/common';
import type { Week } from './useWeek';
import { WeekPicker } from './WeekPicker';
import { weekDates } from './wording';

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
        tone="brand"
        variant="tint"
        disabled={start === first}
        onPress={() => show(plusDays(start, -7))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next week"
        tone="brand"
        variant="tint"
        disabled={isCurrent}
        onPress={() => show(plusDays(start, 7))}
      />
      {picking && <WeekPicker week={week} onClose={() => setPicking(false)} />}
    </View>
  );
}
