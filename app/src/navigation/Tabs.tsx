import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBarHeightContext } from '@/components/common/screenContext';
import { screenLayout } from './ScreenLayout';
import { TabBar, useTabBarHeight, type TabEntry } from './TabBar';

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
