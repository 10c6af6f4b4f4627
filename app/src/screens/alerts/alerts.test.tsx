import { alertId } from '@chores/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { File } from 'expo-file-system';
import * as System from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { renderScreen } from '@test/renderScreen';
import { IDS, NOW, sampleFamily } from '@test/sampleFamily';
import { testClient } from '@test/testClient';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PermissionBanner } from '@/components/alerts/PermissionBanner';
import { PushListener } from '@/components/alerts/PushListener';
import { startPushes } from '@/gateways/push';
import { AppNavigator } from '@/navigation/AppNavigator';
import { setActiveClient } from '@/offline/activeClient';
import { UiProvider } from '@/providers/UiProvider';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { navigationRef } from '@/stores/navigation';
import { toast, useToastStore } from '@/stores/toastStore';
import { AlertsScreen } from './AlertsScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

const alertOf = (type, refId, fields = {}) => ({
  id: alertId(type, refId),
  seq: 1,
  familyId: sampleFamily().family.id,
  type,
  childId: IDS.mia,
  refId,
  title: `About ${type}`,
  body: '',
  at: NOW,
  undecided: false,
  read: false,
  ...fields,
});
const pushOf = ({ type, ...alert }, alarm = false) => ({
  ...alert,
  type: 'push',
  kind: type,
  alarm,
});

async function signedIn(setup) {
  const app = await testClient(setup);
  setActiveClient(app.client);
  const wrapper = ({ children }) => (
    <QueryClientProvider client={app.client.queries}>{children}</QueryClientProvider>
  );
  return { ...app, wrapper };
}

const Blank = () => null;
const stub = (name, order?) => ({
  name,
  path: name,
  title: name,
  component: Blank,
  ...(order && { tab: { icon: 'home', order } }),
});

async function launch(setup) {
  const app = await signedIn(setup);
  stopPushes = startPushes(app.client);
  render(
    <UiProvider>
      <AppNavigator routes={[stub('Home', 1), stub('Map', 2)]} mainStage="family" stage="family">
        <PushListener />
      </AppNavigator>
    </UiProvider>,
  );
  await act(async () => {});
  return app;
}

let stopPushes;
afterEach(() => stopPushes?.());

test.each([
  ['zone_exit', 'Map', { childId: IDS.mia }],
  ['report_ready', 'FamilyReport', { week: '2026-02-23' }],
  ['redemption', 'Rewards', undefined],
  ['trial_ending', 'Subscription', undefined],
])('a %s alert opens %s, and is read offline', async (type, name, params) => {
  const snapshot = { ...sampleFamily(), alerts: [alertOf(type, params?.week ?? IDS.read)] };
  const { wrapper, view } = await signedIn({ snapshot, offline: true });
  await renderScreen(AlertsScreen, { wrapper, routes: [stub(name)] });
  await press(/^Unread, About/);
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
  expect(view().alerts[0].read).toBe(true);
});

test('the alarm that launched the app opens the map on its SOS', async () => {
  const data = pushOf(alertOf('sos', IDS.read), true);
  System.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  await launch();
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Map',
    params: { childId: IDS.mia, sosId: IDS.read },
  });
});

test('an alarm is no toast, a push spares Undo, and an answered SOS leaves the phone', async () => {
  const sos = alertOf('sos', IDS.read, { undecided: true });
  const { sendLive, server, client } = await launch({
    snapshot: { ...sampleFamily(), alerts: [sos] },
  });
  const receive = (push) => act(async () => sendLive(push));
  const message = () => useToastStore.getState().news?.message;

  await receive(pushOf(sos, true));
  expect(message()).toBeUndefined();
  await receive(pushOf(alertOf('proposal', IDS.read)));
  await receive(pushOf(alertOf('zone_exit', IDS.read)));
  expect(message()).toBe('About zone_exit');
  await act(async () => toast({ message: 'Approved', action: { label: 'Undo', onPress() {} } }));
  await receive(pushOf(alertOf('zone_enter', IDS.read)));
  expect(screen.getByTestId('toast')).toHaveTextContent(/About zone_enter.*ApprovedUndo/);

  const { version } = server.snapshot;
  server.snapshot = {
    ...server.snapshot,
    version: version + 1,
    alerts: [{ ...sos, undecided: false }],
  };
  await act(() => client.refresh());
  expect(System.dismissNotificationAsync).toHaveBeenCalledWith(sos.id);
});

test('a first refusal warns about SOS, and a final one leads to the system’s settings', async () => {
  const { wrapper } = await signedIn();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  System.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  System.requestPermissionsAsync
    .mockResolvedValueOnce({ granted: false, canAskAgain: true })
    .mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await renderScreen(PermissionBanner, { wrapper });
  await press('Turn on');
  expect(screen.getByText(/^SOS alarms will not sound/)).toBeTruthy();
  await press('Turn on');
  expect(openSettings).not.toHaveBeenCalled();
  await press('Turn on');
  expect(openSettings).toHaveBeenCalled();
});

test('notification choices show at once offline, and an SOS has no switch', async () => {
  const { wrapper, view } = await signedIn({ offline: true });
  await renderScreen(NotificationSettingsScreen, { wrapper });
  for (const name of ['Leo', 'Weekly report', 'Quiet hours']) await press(name, 'switch');
  expect(screen.queryByRole('switch', { name: 'SOS' })).toBeNull();
  expect(view().me.notifications).toMatchObject({
    mutedTypes: ['report_ready'],
    mutedChildIds: [IDS.leo],
    quietHours: { from: '22:00', to: '07:00' },
  });
});

test('an export is written part by part into one JSON file, and shared', async () => {
  const parts = [
    { tables: { alerts: [], tasks: [{ n: 1 }] }, next: 'tasks,1' },
    { tables: { tasks: [{ n: 2 }] }, next: 'tasks,2' },
    { tables: { tasks: [], zones: [{ n: 3 }] }, next: null },
  ];
  const answers = { exportFamily: () => parts.shift(), listDevices: () => ({ items: [] }) };
  await renderScreen(AccountScreen, { wrapper: (await signedIn({ answers })).wrapper });
  await press(/^Export family data/);
  expect(JSON.parse(await new File(shareAsync.mock.calls[0][0]).text()).tables).toEqual({
    alerts: [],
    tasks: [{ n: 1 }, { n: 2 }],
    zones: [{ n: 3 }],
  });
});
