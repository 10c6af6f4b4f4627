import { CommonActions } from '@react-navigation/native';
import { navigationRef, type RootParams } from './params';

/** Shows a tab from anywhere, closing the screens that are stacked above the tabs. */
export function openTab<Name extends keyof RootParams>(screen: Name, params?: RootParams[Name]) {
  navigationRef.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true }));
}
