import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/common';
import { type Theme, THEMES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { type Outcome, OUTCOMES } from '@/utils/report';

/** The ground and the icon of an outcome, the same in the chart, the grid and their legends. */
export function markOf(outcome: Outcome, theme: Theme) {
  const { tone, icon: name } = OUTCOMES[outcome];
  if (tone === 'neutral') {
    const color = outcome === 'open' ? theme.edge : theme.well;
    return { color, icon: { name, color: theme.neutral.text } };
  }
  return { color: theme[tone].bright, icon: { name, color: THEMES.light.card } };
}

export function Mark({ outcome, size = 20 }: { outcome: Outcome; size?: number }) {
  const { color, icon } = markOf(outcome, useColors());
  return (
    <View
      className="items-center justify-center rounded-md"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      <Icon {...icon} size={Math.round(size * 0.7)} />
    </View>
  );
}

export const DayOffIcon = () => <Icon name="sunny" size={16} tone="routine" />;

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1">
      {children}
      <Text variant="tiny" tone="muted">
        {label}
      </Text>
    </View>
  );
}

export function Legend({ outcomes, dayOff }: { outcomes: readonly Outcome[]; dayOff?: boolean }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1.5 px-1">
      {outcomes.map((outcome) => (
        <Key key={outcome} label={OUTCOMES[outcome].label}>
          <Mark outcome={outcome} size={16} />
        </Key>
      ))}
      {dayOff && (
        <Key label="Day off">
          <DayOffIcon />
        </Key>
      )}
    </View>
  );
}
