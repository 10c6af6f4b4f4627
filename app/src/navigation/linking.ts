import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { RootParams } from './params';
import type { RouteEntry } from './types';

type Entry = RouteEntry<never, string>;

const paths = (routes: Entry[]) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Addresses for every screen. A link opens its screen above `first`, so that Back works. */
export function linkingFor(routes: Entry[], first: string): LinkingOptions<RootParams> {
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
