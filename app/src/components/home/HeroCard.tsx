import { type Child, isDayOff } from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { DayLegend, DayRing } from '@/components/chores/DayRing';
import { Card, Divider, Icon, IconCircle, Pill, Text, Touchable } from '@/components/common';
import { LOOKS } from '@/constants/looks';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/constants/types';
import { useShades } from '@/hooks/useColors';
import { useFamily } from '@/hooks/useFamily';
import { useColumnWidth } from '@/hooks/useLayout';
import { formatNumber } from '@/utils/text';
import { progressOf, workOn } from '@/utils/work';

const SHORTCUTS = [
  { screen: 'ChildsDay', label: 'Days', icon: 'calendar', tone: 'brand' },
  { screen: 'Badges', label: 'Badges', ...LOOKS.badge },
  { screen: 'PiggyBank', label: 'Piggy bank', ...LOOKS.piggyBank },
  { screen: 'LessonPlan', label: 'Lessons', ...LOOKS.lesson },
] as const;

const ChildShortcuts = memo(function ChildShortcuts({ childId }: { childId: string }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row">
      {SHORTCUTS.map(({ screen, label, icon, tone }) => (
        <Touchable
          key={screen}
          aria-label={label}
          className="flex-1 items-center gap-1 py-2.5"
          onPress={() => navigation.navigate(screen, { childId })}
        >
          <IconCircle icon={icon} tone={tone} size={34} />
          <Text variant="tiny" tone="neutral" center>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

interface FigureProps {
  icon: IconName;
  tone: Tone;
  value: number;
  label: string;
  testID: string;
  onPress: () => void;
}

function Figure({ icon, tone, value, label, testID, onPress }: FigureProps) {
  const roomy = useColumnWidth() >= 360;
  return (
    <Touchable
      aria-label={`${formatNumber(value)} ${label}`}
      className="flex-row items-center gap-2"
      onPress={onPress}
    >
      <IconCircle icon={icon} tone={tone} size={34} />
      <View className="flex-1">
        <Text variant={value < 10_000 ? 'number' : 'strong'} weight="heavy" testID={testID}>
          {formatNumber(value)}
        </Text>
        <Text variant="caption">{label}</Text>
      </View>
      {roomy && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}

/** A child at a glance, and the way to everything else about them. */
export function HeroCard({ child }: { child: Child }) {
  const navigation = useNavigation();
  const { id: childId, color } = child;
  const shades = useShades('brand', color);
  const progress = useFamily((family) => progressOf(workOn(family, childId, family.today)));
  const dayOff = useFamily(({ daysOff, today }) => isDayOff(daysOff, childId, today));
  return (
    <Card padded={false} testID="hero">
      <Touchable
        className="min-h-[52px] flex-row items-center gap-2 px-4 py-2.5"
        style={{ backgroundColor: shades.tint }}
        onPress={() => navigation.navigate('ChildsDay', { childId })}
      >
        <View className="flex-1">
          <Text variant="heading" color={shades.text}>
            {child.name}’s day
          </Text>
          <DayLegend progress={progress} color={color} />
        </View>
        {dayOff && <Pill label="Day off" icon="sunny" color={color} solid />}
        <Icon name="chevron-forward" size={18} color={shades.text} />
      </Touchable>
      <View className="flex-row items-center gap-4 px-4 py-3">
        <DayRing progress={progress} color={color} size={104} />
        <View className="flex-1 gap-1.5">
          <Figure
            icon="star"
            tone="points"
            value={child.points}
            label={child.points === 1 ? 'point' : 'points'}
            testID="balance"
            onPress={() => navigation.navigate('Points', { childId })}
          />
          <Figure
            icon="flame"
            tone="routine"
            value={child.streakDays}
            label="day streak"
            testID="streak"
            onPress={() => navigation.navigate('Badges', { childId })}
          />
        </View>
      </View>
      <Divider />
      <ChildShortcuts childId={childId} />
    </Card>
  );
}
