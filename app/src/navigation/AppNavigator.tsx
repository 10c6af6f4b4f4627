import {
  CommonActions,
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  type NavigationAction,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { THEMES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { StatusBannerContext } from '@/hooks/useLayout';
import { navigationRef, type RootParams } from '@/stores/navigation';
import { screenLayout } from './ScreenLayout';
import { Tabs } from './Tabs';
import type { RouteEntry } from './types';

const paths = (routes: RouteEntry[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Addresses for every screen. A link opens its screen above `first`, so that Back works. */
function linkingFor(routes: RouteEntry[], first: string): LinkingOptions<RootParams> {
  const isWeb = Platform.OS === 'web';
  return {
    prefixes: isWeb ? [] : [createURL('/')],
    config: {
      // The development server ignores the base URL.
      path: isWeb && !__DEV__ ? process.env.EXPO_BASE_URL : undefined,
      initialRouteName: first as keyof RootParams,
      screens: {
        Tabs: { screens: paths(routes.filter((route) => route.tab)) },
        ...paths(routes.filter((route) => !route.tab)),
      },
    },
  };
}

/**
 * Takes the actions that no navigator would. A stack screen cannot reach a tab by its name, so
 * this closes the screens above the tabs and shows it, and `navigate` works from anywhere.
 */
function openTabFor(action: NavigationAction, tabs: { name: string }[]): void {
  const { name, params } = (action.payload ?? {}) as { name?: string; params?: object };
  if (tabs.some((tab) => tab.name === name)) {
    navigationRef.dispatch(CommonActions.navigate('Tabs', { screen: name, params }, { pop: true }));
  } else if (__DEV__) {
    console.error(`No navigator handled ${action.type} ${name ?? ''}`);
  }
}

// Off by default on the web, where hidden tabs would then stay in the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    [options?.title, Constants.expoConfig?.name].filter(Boolean).join(' · '),
};

export interface NavigatorProps<Stage> {
  stage: Stage;
  /** Shown under the header of every screen. */
  statusBanner?: ReactNode;
  onReady?: () => void;
  /** Drawn over the screens, with access to `useNavigation()`. */
  children?: ReactNode;
}

interface AppNavigatorProps<Stage> extends NavigatorProps<Stage> {
  routes: RouteEntry<Stage>[];
  /** The stage that has the tabs. */
  mainStage: Stage;
}

function useNavigationTheme() {
  const colors = useColors();
  return useMemo(() => {
    const base = colors === THEMES.dark ? DarkTheme : DefaultTheme;
    const { brand, page: background, card, ink: text, line: border } = colors;
    return {
      ...base,
      colors: { ...base.colors, primary: brand.text, background, card, text, border },
    };
  }, [colors]);
}

/** The screens of one stage. A change of stage starts afresh at the new stage's first screen. */
export function AppNavigator<Stage extends string>({
  routes,
  mainStage,
  stage,
  statusBanner,
  onReady,
  children,
}: AppNavigatorProps<Stage>) {
  const theme = useNavigationTheme();
  const { tabs, screens, linking } = useMemo(() => {
    const present = routes.filter(({ stages = [mainStage] }) => stages.includes(stage));
    const tabs = present
      .flatMap(({ tab, ...entry }) => (tab ? [{ ...entry, ...tab }] : []))
      .sort((a, b) => a.order - b.order);
    const screens = present.filter((route) => !route.tab);
    const first = tabs.length > 0 ? 'Tabs' : screens[0]?.name;
    return { tabs, screens, linking: first ? linkingFor(routes, first) : null };
  }, [routes, mainStage, stage]);
  if (!linking) return null;

  return (
    <StatusBannerContext value={statusBanner}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        documentTitle={documentTitle}
        onReady={onReady}
        onUnhandledAction={(action) => openTabFor(action, tabs)}
      >
        <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
          <Stack.Group navigationKey={stage}>
            {tabs.length > 0 && (
              <Stack.Screen name="Tabs">{() => <Tabs tabs={tabs} />}</Stack.Screen>
            )}
            {screens.map(({ name, title, component }) => (
              <Stack.Screen key={name} name={name} component={component} options={{ title }} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
        {children}
      </NavigationContainer>
    </StatusBannerContext>
  );
}
