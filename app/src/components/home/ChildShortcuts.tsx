import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { IconCircle, Text, Touchable } from '@/components/common';
import { LOOKS } from '@/constants/looks';

const SHORTCUTS = [
  { screen: 'ChildsDay', label: 'Days', icon: 'calendar', tone: 'brand' },
  { screen: 'Badges', label: 'Badges', ...LOOKS.badge },
  { screen: 'PiggyBank', label: 'Piggy bank', ...LOOKS.piggyBank },
  { screen: 'LessonPlan', label: 'Lessons', ...LOOKS.lesson },
] as const;

export const ChildShortcuts = memo(function ChildShortcuts({ childId }: { childId: string }) {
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
