import type { Push } from '@chores/core';
import type { AppName } from '../offline/storage/rows';

export type Delivery = Push & { alarm: boolean };

export interface PushGateway {
  /** Gives the server this device's push token. Null where the device has none. */
  registerDevice(): Promise<string | null>;
  /** Each push once, except that an alarm comes again each time that the server repeats it. */
  onReceive(handler: (push: Delivery) => void): () => void;
}

export type NotificationPermission = 'granted' | 'denied' | 'undecided' | 'unsupported';

export interface Reminder {
  push: Push;
  inMs: number;
}

/** The system's notifications. */
export interface Notifications {
  /** `onArrive` gets what the system delivers while the app is open, such as a reminder. */
  start(app: AppName, onArrive: (push: Delivery) => void): () => void;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  deviceToken(): Promise<string | null>;
  /** Does nothing while the app is on screen, where it shows pushes itself, except for an alarm. */
  show(push: Delivery): Promise<void>;
  dismiss(pushId: string): Promise<void>;
  /** Replaces the reminders that are still to come. */
  schedule(reminders: Reminder[]): Promise<void>;
  /** A tap on a notification, including the one that launched the app. */
  onOpen(handler: (push: Delivery) => void): () => void;
}
