import { reminderFor } from '@chores/core';
import { IDS, instanceOf, sampleFamily, seenBy } from '@test/sampleFamily';
import { testClient } from '@test/testClient';
import { waitFor } from '@testing-library/react-native';
import * as System from 'expo-notifications';
import { AppState } from 'react-native';
import { setActiveClient } from '@/offline/activeClient';
import { pushGateway, startPushes } from './push';
import { notifications } from './pushNotifications';

const mockScheduled = new Map();
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidAudioUsage: {},
  AndroidNotificationPriority: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: () => ({ remove() {} }),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  cancelScheduledNotificationAsync: async (id) => mockScheduled.delete(id),
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockScheduled.set(request.identifier, request),
  ),
}));

const settled = () => new Promise((resolve) => setTimeout(resolve));
const reading = instanceOf(sampleFamily(), IDS.read, IDS.mia);
const reminder = { ...reminderFor(reading), type: 'push', alarm: false };

async function runningApp(memberId: string) {
  const app = await testClient({
    snapshot: seenBy(sampleFamily(), memberId),
    answers: { registerPushToken: () => ({}) },
  });
  startPushes(setActiveClient(app.client));
  const received = jest.fn();
  pushGateway.onReceive(received);
  await settled();
  return { ...app, received };
}

beforeEach(() => {
  AppState.currentState = 'background';
  mockScheduled.clear();
  jest.clearAllMocks();
});

test('a push shows once however often it arrives, and an alarm every time', async () => {
  const { sendLive, received, server } = await runningApp(IDS.sam);
  const approval = { ...reminder, id: IDS.makeBed, kind: 'approval' };
  const sos = { ...reminder, id: IDS.mia, kind: 'sos', alarm: true };
  [approval, approval, sos, sos].forEach(sendLive);
  await settled();
  expect(received.mock.calls.map(([{ kind }]) => kind)).toEqual(['approval', 'sos', 'sos']);
  expect(System.scheduleNotificationAsync).toHaveBeenCalledTimes(3);
  expect(server.requests.at(-1)).toMatchObject({ body: { pushToken: 'device-token' } });
});

test("the server's reminder adds no notification to the phone's own", async () => {
  const { sendLive } = await runningApp(IDS.mia);
  jest.clearAllMocks();
  sendLive(reminder);
  await settled();
  expect(mockScheduled.get(reminder.id).trigger.type).toBe('date');
  expect(System.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a tick that is still queued cancels the reminder and silences the push', async () => {
  const { client, sendLive, received } = await runningApp(IDS.mia);
  await client.edit('tickInstance', { id: reading.id, body: {} });
  sendLive(reminder);
  await waitFor(() => expect(mockScheduled.size).toBe(6));
  expect(mockScheduled.has(reminder.id)).toBe(false);
  expect(received).not.toHaveBeenCalled();

  await client.signOut();
  await settled();
  expect(mockScheduled.size).toBe(0);
});

test('a reminder that the system is late with still arrives, unless its task is ticked', async () => {
  const late = { identifier: reminder.id, content: { data: { dueAt: Date.now() - 60_000 } } };
  mockScheduled.set(reminder.id, late);
  await notifications.schedule([]);
  expect([...mockScheduled.values()]).toEqual([late]);

  await notifications.dismiss(reminder.id);
  expect(mockScheduled.size).toBe(0);
});

test("the server's reminder takes the place of a late one, but not of one that was shown", async () => {
  const late = { identifier: reminder.id, content: { data: { dueAt: Date.now() - 60_000 } } };
  mockScheduled.set(reminder.id, late);
  await notifications.schedule([]);
  await notifications.show(reminder);
  expect(mockScheduled.get(reminder.id).content.data.posted).toBe(true);

  mockScheduled.clear();
  await notifications.show(reminder);
  expect(mockScheduled.size).toBe(0);
});
