import type { Push } from '@chores/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Bus } from '../live/bus';

export interface PushOptions {
  /** Send it on the alarm channel. */
  alarm: boolean;
  /** The caregivers or the child to tell, after everybody's notification settings. */
  recipientIds: string[];
}

export interface PushGateway {
  /** The apps say that alarms sound only while they are open unless this is true. */
  readonly reachesClosedApps: boolean;
  /** A rejection means that the push is tried again later. */
  send(familyId: string, push: Push, options: PushOptions): Promise<void>;
}

/** Delivers to running apps, over their live connections. */
export const localPushGateway = (bus: Bus, log: FastifyBaseLogger): PushGateway => ({
  reachesClosedApps: false,
  async send(familyId, push, options) {
    log.info({ familyId, kind: push.kind, alarm: options.alarm }, 'Sent a push');
    bus.publish({ type: 'push', familyId, push, ...options });
  },
});
