import {
  type Alert,
  comingReminders,
  isUnanswered,
  reminderFor,
  type Snapshot,
} from '@chores/core';
import { NoConnection } from '../api/errors';
import { activeClient } from '../offline/activeClient';
import type { DataClient } from '../offline/dataClient';
import type { FamilyState } from '../offline/familyState';
import { bestEffort } from '../offline/storage/rows';
import { wordsFor } from '../utils/messages';
import { notifications } from './pushNotifications';
import type { Delivery, PushGateway } from './pushTypes';

const MOST_REMEMBERED = 500;
/** Working out two weeks of reminders would hold up the frame that shows a tick. */
const REMIND_AFTER_TAP_MS = 80;

const handlers = new Set<(push: Delivery) => void>();
const withdrawalHandlers = new Set<(pushId: string) => void>();

/** The local gateway: pushes come over the live connection, so they reach a running app only. */
export const pushGateway: PushGateway = {
  async registerDevice() {
    const pushToken = await notifications.deviceToken();
    if (pushToken) await activeClient().call('registerPushToken', { body: { pushToken } });
    return pushToken;
  },

  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};

/** A push is withdrawn once its alert is read on any device, or anybody decides its subject. */
export function onWithdraw(handler: (pushId: string) => void): () => void {
  withdrawalHandlers.add(handler);
  return () => void withdrawalHandlers.delete(handler);
}

const isNews = ({ type, undecided, read }: Alert) => (type === 'sos' ? undecided : !read);

/** The ids of the notifications that are still worth reading. */
function currentIds(view: Snapshot | null): string[] {
  if (view?.me.role !== 'child') return view?.alerts.filter(isNews).map(({ id }) => id) ?? [];
  const reminded = view.instances.filter((one) => one.status === 'open' && one.reminderTime);
  return reminded.map((instance) => reminderFor(instance).id);
}

/** The server sends on while this device's tick or acknowledgement is still queued. */
function isDealtWith({ kind, refId }: Delivery, view: Snapshot | null): boolean {
  if (!view) return false;
  if (kind === 'sos') return view.sosEvents.some((sos) => sos.id === refId && !isUnanswered(sos));
  return (
    kind === 'reminder' && view.instances.some((one) => one.id === refId && one.status !== 'open')
  );
}

/** Shows pushes, and keeps the device's token and the child's reminders up to date. */
export function startPushes(client: DataClient): () => void {
  let seen: string[] = [];
  let registeredAs: string | null = null;
  let reminding: ReturnType<typeof setTimeout> | undefined;

  function deliver(sent: Delivery, post: boolean): void {
    const { view } = client.family.getState();
    const push = { ...sent, ...wordsFor(view?.me.id ?? null, sent) };
    const isRepeat = !push.alarm && seen.includes(push.id);
    if (isRepeat || isDealtWith(push, view)) return;
    seen = [...seen.slice(1 - MOST_REMEMBERED), push.id];
    for (const handler of handlers) handler(push);
    if (post) bestEffort(notifications.show(push));
  }

  function remind(view: Snapshot | null): void {
    const now = client.now();
    const reminders = (view ? comingReminders(view, now) : [])
      .filter(({ push }) => !seen.includes(push.id))
      .map(({ push, at }) => ({ push, inMs: Date.parse(at) - Date.parse(now) }));
    bestEffort(notifications.schedule(reminders));
  }

  function follow({ view, connection, queued }: FamilyState, old?: FamilyState): void {
    const before = old?.view ?? null;
    if (!view) registeredAs = null;
    else if (connection !== 'offline' && registeredAs !== view.me.id) {
      registeredAs = view.me.id;
      pushGateway.registerDevice().catch((error: unknown) => {
        if (error instanceof NoConnection) registeredAs = null;
      });
    }
    if (view === before) return;
    if (client.app === 'child') {
      clearTimeout(reminding);
      const tapped = old && queued.length > old.queued.length;
      if (tapped) reminding = setTimeout(() => remind(view), REMIND_AFTER_TAP_MS);
      else remind(view);
    }
    const current = new Set(currentIds(view));
    for (const id of currentIds(before).filter((one) => !current.has(one))) {
      bestEffort(notifications.dismiss(id));
      for (const handler of withdrawalHandlers) handler(id);
    }
    // Work that was sent back and done again raises its alert anew, under the same id.
    const listed = new Set(view?.alerts.map(({ id }) => id));
    const gone = new Set(before?.alerts.map(({ id }) => id).filter((id) => !listed.has(id)));
    seen = seen.filter((id) => !gone.has(id));
  }

  follow(client.family.getState());
  const stops = [
    client.onPush((push) => deliver(push, true)),
    notifications.start(client.app, (push) => deliver(push, push.kind === 'reminder')),
    client.family.subscribe(follow),
    () => clearTimeout(reminding),
  ];
  return () => stops.forEach((stop) => stop());
}
