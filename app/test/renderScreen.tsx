import type { ComponentType, ReactNode } from 'react';
import { Text } from 'react-native';
import { act, render } from '@testing-library/react-native';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { RouteEntry } from '@/navigation/types';
import { UiProvider } from '@/providers/UiProvider';
import { navigationRef } from '@/stores/navigation';
import { useSheetStore } from '@/stores/sheetStore';
import { useToastStore } from '@/stores/toastStore';

interface Options {
  params?: object;
  /** Other screens that this one leads to. */
  routes?: RouteEntry[];
  wrapper?: ComponentType<{ children: ReactNode }>;
}

const Start = () => <Text>Start screen</Text>;

/** Opens a screen in the real navigator, above one that reads "Start screen". */
export async function renderScreen(component: ComponentType, options: Options = {}) {
  useToastStore.setState(useToastStore.getInitialState());
  useSheetStore.setState(useSheetStore.getInitialState());
  const routes: RouteEntry[] = [
    { name: 'Start', path: 'start', title: 'Start', component: Start },
    { name: 'Subject', path: 'subject', title: 'Subject', component },
    ...(options.routes ?? []),
  ];
  const view = render(
    <UiProvider>
      <AppNavigator routes={routes} mainStage="family" stage="family" />
    </UiProvider>,
    { wrapper: options.wrapper },
  );
  await act(async () => {});
  const payload = { name: 'Subject', params: options.params };
  await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload }));
  return view;
}
