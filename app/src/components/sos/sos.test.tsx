import { alertId, plusMs, subscriptionExpired } from '@chores/core';
import { createAudioPlayer } from 'expo-audio';
import * as System from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';
import { after, IDS, NOW, renderWithData, sampleFamily, seenBy } from '@test/renderWithData';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { localBilling, localPurchase } from '@/gateways/billing';
import { startPushes } from '@/gateways/push';
import { UiProvider } from '@/providers/UiProvider';
import { SosScreen } from '@/screens/child/SosScreen';
import { SubscriptionScreen } from '@/screens/settings/SubscriptionScreen';
import { SosAlarm } from './SosAlarm';
import { DeliveryNote } from './SosNotes';

const SOS_ID = '7b0f6c1e-55d0-4f6b-8a53-0d6f1c2a9e01';
const ALERT_ID = alertId('sos', SOS_ID);
const position = { lat: 52.52, lng: 13.405, at: plusMs(NOW, -25 * 60_000) };
const push = { id: ALERT_ID, title: 'SOS', body: '', childId: IDS.mia, refId: SOS_ID };
const withSos = (view = sampleFamily()) => ({
  ...view,
  alerts: [
    {
      ...push,
      seq: 1,
      familyId: view.family.id,
      type: 'sos',
      at: NOW,
      undecided: true,
      read: false,
    },
  ],
  sosEvents: [
    {
      id: SOS_ID,
      childId: IDS.mia,
      ...position,
      positionAt: position.at,
      at: NOW,
      ackBy: null,
      ackAt: null,
    },
  ],
});

const show = (ui, setup) => renderWithData(<UiProvider>{ui}</UiProvider>, setup);
const button = (name) => screen.getByRole('button', { name });
const player = () => createAudioPlayer.mock.results.at(-1).value;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockImplementation();
  jest.spyOn(Vibration, 'cancel').mockImplementation();
});

test('an unanswered SOS loops sound and vibration until it is acknowledged, even offline', async () => {
  const { queued } = await show(<SosAlarm />, { snapshot: withSos(), offline: true });
  expect(screen.getByText('Position from 25 min ago')).toBeTruthy();
  expect(player().loop).toBe(true);
  expect(player().play).toHaveBeenCalled();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);

  await act(async () => fireEvent.press(button('Acknowledge')));

  expect(player().release).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
  expect(screen.queryByText('SOS from Mia')).toBeNull();
  expect(queued()).toMatchObject([{ name: 'acknowledgeSos', input: { id: SOS_ID } }]);
});

test('in the background it is posted on the alarm channel, and taken away when another responds', async () => {
  const { client, sendLive, serverHas } = await show(<SosAlarm />, { snapshot: withSos() });
  const stop = startPushes(client);
  AppState.currentState = 'background';
  await act(async () => sendLive({ type: 'push', ...push, kind: 'sos', alarm: true }));

  const [[{ content, trigger }]] = System.scheduleNotificationAsync.mock.calls;
  expect(content).toMatchObject({ sound: 'sos_alarm.wav', interruptionLevel: 'timeSensitive' });
  if (Platform.OS === 'android') {
    expect(System.setNotificationChannelAsync).toHaveBeenCalledWith(
      trigger.channelId,
      expect.objectContaining({ sound: 'sos_alarm.wav', importance: System.AndroidImportance.MAX }),
    );
  }

  await serverHas(after(withSos(), 'acknowledgeSos', { id: SOS_ID }, { by: IDS.alex }));
  expect(System.dismissNotificationAsync).toHaveBeenCalledWith(ALERT_ID);
  expect(player().release).toHaveBeenCalled();

  await act(async () => sendLive({ type: 'push', ...push, kind: 'sos', alarm: true }));
  expect(System.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  stop();
});

test.each([
  ['Sending…', {}],
  ['Your SOS was not sent', { sendSos: () => Promise.reject(subscriptionExpired()) }],
])('a child whose SOS the server has not taken reads “%s”', async (status, answers) => {
  await show(<SosScreen />, { snapshot: seenBy(sampleFamily(), IDS.mia), answers });

  await act(async () => fireEvent(button('Send SOS'), 'longPress'));

  expect(await screen.findByText(status)).toBeTruthy();
  expect(screen.queryByText(/SOS sent/)).toBeNull();
});

test('the app promises no more than the server can do', async () => {
  const { serverHas } = await show(
    <>
      <DeliveryNote />
      <SubscriptionScreen />
    </>,
  );
  expect(screen.getByText(/only while this app is open/)).toBeTruthy();
  expect(button('Subscribe')).toBeTruthy();

  const capabilities = { billing: 'none', reachesClosedApps: true };
  await serverHas({ ...sampleFamily(), version: 99, capabilities });

  expect(screen.queryByText(/only while this app is open/)).toBeNull();
  expect(screen.getByText('Purchasing is unavailable')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('only the owner is offered the purchase, and a status set in the local store reaches the server', async () => {
  const snapshot = seenBy(sampleFamily(), IDS.alex);
  const verifySubscription = jest.fn(() => ({ ...snapshot.family, subStatus: 'grace' }));
  await show(<SubscriptionScreen />, { snapshot, answers: { verifySubscription } });
  expect(screen.getByText('Ask Sam, who owns the family, to subscribe.')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

  await localPurchase().save({ status: 'grace' });
  await act(async () => expect(await localBilling.restore()).toBe('grace'));
  await act(() => localBilling.getStatus());

  expect(verifySubscription.mock.calls).toMatchObject([[{ body: { receipt: 'local:grace' } }]]);
});
