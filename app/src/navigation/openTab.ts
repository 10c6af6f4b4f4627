import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { navigationRef } from './params';

/**
 * Takes the actions that no navigator would. A stack screen cannot reach a tab by its name, so
 * this closes the screens above the tabs and shows it, and `navigate` works from anywhere.
 */
export function openTabFor(action: NavigationAction, tabs: { name: string }[]): void {
  const { name, params } = (action.payload ?? {}) as { name?: string; params?: object };
  if (tabs.some((tab) => tab.name === name)) {
    navigationRef.dispatch(CommonActions.navigate('Tabs', { screen: name, params }, { pop: true }));
  } else if (__DEV__) {
    console.error(`No navigator handled ${action.type} ${name ?? ''}`);
  }
}
