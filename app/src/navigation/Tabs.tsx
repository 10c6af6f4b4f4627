import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '@/components/common';
import { CountBadge } from '@/components/common/IconButton';
import { SHADOWS } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { TabBarHeightContext } from '@/hooks/useLayout';
import { screenLayout } from './ScreenLayout';
import type { RouteEntry } from './types';

type TabEntry = Pick<RouteEntry, 'name' | 'title' | 'component'> & NonNullable<RouteEntry['tab']>;

const useTabBarHeight = (): number => 62 + Math.max(useSafeAreaInsets().bottom, 6);

const useNoBadge = () => 0;

function TabButton({
  entry,
  selected,
  onPress,
}: {
  entry: TabEntry;
  selected: boolean;
  onPress: () => void;
}) {
  const { title, icon, useBadge = useNoBadge } = entry;
  const count = useBadge();
  const { brand } = useColors();
  const tone = selected ? 'brand' : 'neutral';
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? `${title}, ${count} waiting` : title}
      aria-selected={selected}
      feedback="select"
      onPress={onPress}
      className="h-[62px] flex-1 items-center justify-center gap-0.5 pt-1"
    >
      <View
        className="h-8 w-14 items-center justify-center rounded-full"
        style={{ backgroundColor: selected ? brand.tint : 'transparent' }}
      >
        <Icon name={selected ? icon : `${icon}-outline`} size={23} tone={tone} />
        <CountBadge count={count} className="-top-1 left-8" />
      </View>
      <Text variant="tiny" weight={selected ? 'heavy' : 'bold'} tone={tone} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

/** Floats over the foot of the tab screens, which pad themselves to clear it. */
function TabBar({ tabs, state, navigation }: BottomTabBarProps & { tabs: TabEntry[] }) {
  const { card } = useColors();
  const height = useTabBarHeight();
  // Android cannot blur what is behind a view cheaply, so its bar is nearly opaque.
  const blurs = Platform.OS !== 'android';
  return (
    <View
      role="navigation"
      className="absolute inset-x-0 bottom-0 rounded-t-3xl"
      style={[SHADOWS.bar, { height }]}
    >
      <View className="absolute inset-0 overflow-hidden rounded-t-3xl">
        {blurs && <BlurView intensity={50} style={StyleSheet.absoluteFill} />}
        <View className="flex-1" style={{ backgroundColor: `${card}${blurs ? 'D9' : 'F7'}` }} />
      </View>
      <View role="tablist" className="flex-row px-2">
        {tabs.map((entry, index) => (
          <TabButton
            key={entry.name}
            entry={entry}
            selected={index === state.index}
            onPress={() => navigation.navigate(entry.name)}
          />
        ))}
      </View>
    </View>
  );
}

const Tab = createBottomTabNavigator();

export function Tabs({ tabs }: { tabs: TabEntry[] }) {
  return (
    <TabBarHeightContext value={useTabBarHeight()}>
      <Tab.Navigator
        backBehavior="history"
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name, title, component }) => (
          <Tab.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Tab.Navigator>
    </TabBarHeightContext>
  );
}
