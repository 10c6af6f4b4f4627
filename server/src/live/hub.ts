import {
  type Actor,
  type Changes,
  type Difference,
  differenceFor,
  LIVE_BEAT_MS,
  LIVE_NOT_A_MEMBER,
  liveHello,
  type LiveMessage,
  Refusal,
} from '@chores/core';
import type { WebSocket } from 'ws';
import { asMember, authenticate } from '../middleware/session';
import type { Services } from '../services';
import type { FamilyEvent } from './bus';

const HELLO_TIMEOUT_MS = 10_000;
const PING_MS = 30_000;
const TRY_AGAIN = 1013;

interface Device {
  socket: WebSocket;
  token: string;
  actor: Actor;
  /** How many checks of its access are under way. Meanwhile it is sent no records. */
  checks: number;
  familyId: string;
  answeredPing: boolean;
  /** The highest that it has been told. */
  version?: number;
}

const send = ({ socket }: Device, message: LiveMessage) => socket.send(JSON.stringify(message));

function tell(device: Device, version: number, difference?: Difference | null): void {
  device.version = Math.max(version, device.version ?? version);
  send(device, { type: 'changed', version, difference: difference ?? undefined });
}

const hangUp = (socket: WebSocket) => (error: unknown) =>
  socket.close(error instanceof Refusal ? LIVE_NOT_A_MEMBER : TRY_AGAIN);

function tokenIn(message: string): string | undefined {
  try {
    return liveHello.parse(JSON.parse(message)).token;
  } catch {
    return undefined;
  }
}

/** This process's live connections, by family. */
export class Hub {
  private readonly families = new Map<string, Set<Device>>();
  private readonly pinger = setInterval(() => this.ping(), PING_MS).unref();
  private readonly beater = setInterval(() => this.beat(), LIVE_BEAT_MS).unref();

  constructor(private readonly services: Services) {
    services.bus.on('event', (event) => this.deliver(event));
    services.bus.on('gap', () => this.devices().forEach((device) => this.refresh(device)));
  }

  accept(socket: WebSocket): void {
    const timeout = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timeout));
    socket.once('message', (message: Buffer) => {
      clearTimeout(timeout);
      this.join(socket, tokenIn(message.toString()) ?? '').catch(hangUp(socket));
    });
  }

  close(): void {
    clearInterval(this.pinger);
    clearInterval(this.beater);
  }

  private async join(socket: WebSocket, token: string): Promise<void> {
    const { actor, family } = asMember(await authenticate(this.services, token));
    if (socket.readyState !== socket.OPEN) return;
    const device = { socket, token, actor, checks: 0, familyId: family.id, answeredPing: true };
    const devices = this.families.get(family.id) ?? new Set();
    this.families.set(family.id, devices.add(device));
    socket.on('pong', () => (device.answeredPing = true));
    socket.once('close', () => {
      devices.delete(device);
      if (devices.size === 0) this.families.delete(family.id);
    });
    // Read again now that it is listening, so that no change or removal falls in between.
    this.refresh(device);
  }

  /** Tells a device the current version, or hangs up if it has lost access. */
  private refresh(device: Device): void {
    Object.assign(device, { checks: device.checks + 1, version: undefined });
    authenticate(this.services, device.token)
      .then((session) => {
        const { actor, family } = asMember(session);
        if (actor.id !== device.actor.id) return device.socket.close(LIVE_NOT_A_MEMBER);
        Object.assign(device, { actor, checks: device.checks - 1 });
        tell(device, family.version);
      })
      .catch(hangUp(device.socket));
  }

  /** A gap in the versions may hide its removal on another server, so its access is checked first. */
  private changed(device: Device, version: number, changes: Changes | undefined): void {
    const from = version - 1;
    if (device.checks > 0) tell(device, version);
    else if (device.version === from) {
      tell(device, version, changes && differenceFor(device.actor, [changes], from));
    } else this.refresh(device);
  }

  private deliver(event: FamilyEvent): void {
    for (const device of this.families.get(event.familyId) ?? []) {
      if (event.type === 'revoked') this.refresh(device);
      else if (event.type === 'changed') this.changed(device, event.version, event.changes);
      else if (event.recipientIds.includes(device.actor.id)) {
        send(device, { type: 'push', ...event.push, alarm: event.alarm });
      }
    }
  }

  private devices(): Device[] {
    return [...this.families.values()].flatMap((devices) => [...devices]);
  }

  /** A page cannot see pings, so it gets a message. */
  private beat(): void {
    for (const device of this.devices()) {
      if (device.version !== undefined) tell(device, device.version);
    }
  }

  private ping(): void {
    for (const device of this.devices()) {
      if (device.answeredPing) device.socket.ping();
      else device.socket.terminate();
      device.answeredPing = false;
    }
  }
}
