import { notFound } from '@chores/core';
import type { AccountCall } from '../../middleware/router';
import type { Services } from '../../services';
import { deleteSessionOf, sessionsOf } from './queries';

/** Has every server close those live connections of a family whose sessions have ended. */
export function hangUpSignedOut({ bus }: Services, family?: { id: string } | null): void {
  if (family) bus.publish({ type: 'revoked', familyId: family.id });
}

export async function listDevices({ database, session }: AccountCall) {
  const rows = await sessionsOf(database.db, session.accountId);
  const items = rows.map((row) => ({ ...row, current: row.id === session.sessionId }));
  return { items: items.sort((a, b) => Number(b.current) - Number(a.current)) };
}

/** The device's push token goes with its session. */
export async function signOutDevice(call: AccountCall, sessionId: string): Promise<void> {
  const { accountId, family } = call.session;
  if (!(await deleteSessionOf(call.database.db, accountId, sessionId))) throw notFound('device');
  hangUpSignedOut(call, family);
}
