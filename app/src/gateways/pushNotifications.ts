import { push as pushSchema } from '@chores/core';
import { Mutex } from 'async-mutex';
import * as System from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';
import { type AppName, bestEffort } from '../offline/storage/rows';
import type { Delivery, NotificationPermission, Notifications } from './pushTypes';

const ALARM_SOUND = 'sos_alarm.wav';

// Android cannot change a channel once it is made, so a change needs a new id.
const CHANNELS = { updates: 'updates-v1', reminders: 'reminders-v1', alarm: 'sos-alarm-v1' };

async function makeChannels(app: AppName): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, MAX } = System.AndroidImportance;
  await System.setNotificationChannelAsync(CHANNELS.updates, { name: 'Updates', importance: HIGH });
  // Only the parent app has the alarm's sound.
  if (app === 'child') {
    const reminders = { name: 'Reminders', importance: HIGH };
    await System.setNotificationChannelAsync(CHANNELS.reminders, reminders);
    return;
  }
  await System.setNotificationChannelAsync(CHANNELS.alarm, {
    name: 'SOS alarm',
    importance: MAX,
    sound: ALARM_SOUND,
    audioAttributes: { usage: System.AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 800, 400, 800, 400, 800],
    bypassDnd: true,
  });
}

const delivery = pushSchema.extend({ alarm: z.boolean().default(false) });
const pushIn = ({ request }: System.Notification) => delivery.safeParse(request.content.data).data;

/** What `show` posts is not news to the app when the system reports it back. */
const isOurOwn = ({ request }: System.Notification) => request.content.data?.posted === true;

const contentOf = (
  push: Delivery,
  marks: { posted: true } | { dueAt: number },
): System.NotificationContentInput => ({
  title: push.title,
  body: push.body,
  data: { ...push, ...marks },
  sound: push.alarm ? ALARM_SOUND : true,
  ...(push.alarm && {
    interruptionLevel: 'timeSensitive',
    priority: System.AndroidNotificationPriority.MAX,
  }),
});

function permissionFrom(status: System.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undecided' : 'denied';
}

const turns = new Mutex();
/** Reminders that the system shows by itself, so that the server's push does not show them again. */
let scheduled = new Map<string, number>();

/** Android may be late with a reminder, so one whose time has passed is left to arrive. */
async function cancelComing(now: number): Promise<void> {
  scheduled = new Map([...scheduled].filter(([, at]) => at <= now));
  for (const { identifier, content } of await System.getAllScheduledNotificationsAsync()) {
    const dueAt = Number(content.data?.dueAt);
    if (dueAt <= now) scheduled.set(identifier, dueAt);
    else await System.cancelScheduledNotificationAsync(identifier);
  }
}

/** Whether the system has shown a reminder, or will in time. One that it is late with is cancelled. */
async function leaveToSystem(id: string): Promise<boolean> {
  const dueAt = scheduled.get(id);
  if (dueAt === undefined) return false;
  const waiting = await System.getAllScheduledNotificationsAsync();
  if (dueAt > Date.now() || !waiting.some(({ identifier }) => identifier === id)) return true;
  await System.cancelScheduledNotificationAsync(id);
  return false;
}

export const notifications: Notifications = {
  start(app, onArrive) {
    bestEffort(turns.runExclusive(() => makeChannels(app)));
    System.setNotificationHandler({
      async handleNotification(notification) {
        const alarm = pushIn(notification)?.alarm ?? false;
        // An open app shows its own toast, and loops the alarm's sound itself.
        return {
          shouldShowBanner: alarm,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        };
      },
    });
    const received = System.addNotificationReceivedListener((notification) => {
      const push = pushIn(notification);
      if (push && !isOurOwn(notification)) onArrive(push);
    });
    return () => received.remove();
  },

  permission: async () => permissionFrom(await System.getPermissionsAsync()),
  requestPermission: async () => permissionFrom(await System.requestPermissionsAsync()),

  // An Android build with no push configuration throws.
  deviceToken: () =>
    System.getDevicePushTokenAsync().then(
      ({ data }) => (typeof data === 'string' ? data : null),
      () => null,
    ),

  show: (push) =>
    turns.runExclusive(async () => {
      if (await leaveToSystem(push.id)) return;
      if (AppState.currentState === 'active' && !push.alarm) return;
      const quiet = push.kind === 'reminder' ? CHANNELS.reminders : CHANNELS.updates;
      await System.scheduleNotificationAsync({
        identifier: push.id,
        content: contentOf(push, { posted: true }),
        trigger:
          Platform.OS === 'android' ? { channelId: push.alarm ? CHANNELS.alarm : quiet } : null,
      });
    }),

  dismiss: (pushId) =>
    turns.runExclusive(async () => {
      if (scheduled.delete(pushId)) await System.cancelScheduledNotificationAsync(pushId);
      await System.dismissNotificationAsync(pushId);
    }),

  schedule: (reminders) =>
    turns.runExclusive(async () => {
      const now = Date.now();
      await cancelComing(now);
      for (const { push, inMs } of reminders) {
        const dueAt = now + inMs;
        await System.scheduleNotificationAsync({
          identifier: push.id,
          content: contentOf({ ...push, alarm: false }, { dueAt }),
          trigger: {
            type: System.SchedulableTriggerInputTypes.DATE,
            date: dueAt,
            channelId: CHANNELS.reminders,
          },
        });
        scheduled.set(push.id, dueAt);
      }
    }),

  onOpen(handler) {
    const open = (response: System.NotificationResponse | null) => {
      const push = response && pushIn(response.notification);
      if (!push) return;
      System.clearLastNotificationResponse();
      handler(push);
    };
    const opened = System.addNotificationResponseReceivedListener(open);
    open(System.getLastNotificationResponse());
    return () => opened.remove();
  },
};
