import { randomUUID } from 'node:crypto';
import {
  assertRoom,
  type Child,
  CODE_ALPHABETS,
  codeExpired,
  invalid,
  LIMITS,
  MINUTE_MS,
  notFound,
  type PairingCodeInput,
  plusMs,
  type RedeemInput,
  refused,
} from '@chores/core';
import type { Call } from '../../middleware/router';
import { asAccount, authenticate, bearerToken } from '../../middleware/session';
import { throttled } from '../../middleware/throttle';
import { newCode } from '../../secrets';
import type { Change, Write } from '../../write/change';
import { changeFamily } from '../../write/changeFamily';
import { deleteSession } from '../accounts/queries';
import { startSession } from '../accounts/service';
import { assertRoomForCaregiver, join } from '../caregivers/joining';
import { saveChild } from '../children/service';
import { recordActivity } from '../family/activity';
import {
  countInvitations,
  deleteChildCodes,
  deleteInvitation,
  findCode,
  insertCode,
  takeCode,
} from './queries';

export async function createCode(write: Write, input: PairingCodeInput) {
  const { db, family, now } = write;
  const childId = input.kind === 'child' ? write.child(input.childId ?? '').id : null;
  if (childId) {
    await deleteChildCodes(db, family.id, childId);
    recordActivity(write, 'child', 'made a pairing code', [childId]);
  } else {
    assertRoomForCaregiver(write);
    assertRoom(
      await countInvitations(db, family.id, now),
      LIMITS.caregiversPerFamily,
      'open invitations',
    );
    recordActivity(write, 'family', 'invited a caregiver');
  }
  const minutes = childId ? LIMITS.childCodeMinutes : LIMITS.caregiverCodeMinutes;
  const row = {
    id: randomUUID(),
    familyId: family.id,
    childId,
    createdBy: write.actor.id,
    expiresAt: plusMs(now, minutes * MINUTE_MS),
  };
  for (;;) {
    const code = newCode(CODE_ALPHABETS[input.kind]);
    if (await insertCode(db, { ...row, code })) return { ...row, code };
  }
}

/** Signs out the child's device, if there is one. */
async function unpair(change: Change, childId: string): Promise<void> {
  const child = change.child(childId);
  if (child.pairedDeviceId) await deleteSession(change.db, child.pairedDeviceId);
  saveChild(change, child, { pairedDeviceId: null });
  change.revokesAccess = true;
}

export async function unpairChild(write: Write, childId: string): Promise<Child> {
  const child = write.child(childId);
  if (child.pairedDeviceId) recordActivity(write, 'child', 'unpaired a device', [childId]);
  await deleteChildCodes(write.db, write.family.id, childId);
  await unpair(write, childId);
  return child;
}

export async function cancelInvitation(write: Write, id: string): Promise<void> {
  if (!(await deleteInvitation(write, id))) throw notFound('invitation');
  recordActivity(write, 'family', 'cancelled an invitation');
}

async function pairChild(change: Change, childId: string, deviceName: string | undefined) {
  await unpair(change, childId);
  const { id, token } = await startSession(change.db, { childId }, deviceName, change.now);
  saveChild(change, change.child(childId), { pairedDeviceId: id });
  change.actor = { id: childId, role: 'child' };
  recordActivity(change, 'child', 'paired a device', [childId]);
  return { token, childId };
}

export function redeemCode(call: Call, { code, displayName, deviceName }: RedeemInput) {
  return throttled(call, 'code', null, async () => {
    const issued = await findCode(call.database.db, code, call.clock.now());
    if (!issued) throw codeExpired();
    // The code goes in the same transaction, so a refusal keeps it and a race admits one.
    const using = <Result>(apply: (change: Change) => Promise<Result>) =>
      changeFamily(call, issued.familyId, async (change) => {
        if (!(await takeCode(change.db, issued.id))) throw codeExpired();
        return apply(change);
      });

    const { childId } = issued;
    if (childId) {
      if (displayName) throw refused('child_code', 'That code is for the child app.', 'code');
      return using((change) => pairChild(change, childId, deviceName));
    }
    const session = asAccount(await authenticate(call, bearerToken(call.request)));
    if (!displayName) throw invalid({ displayName: 'Your name cannot be empty.' });
    const caregiver = await using((change) => join(change, session, displayName));
    if (session.family) call.bus.publish({ type: 'revoked', familyId: session.family.id });
    return caregiver;
  });
}
