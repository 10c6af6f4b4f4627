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
  record,
  type RedeemInput,
  refused,
} from '@chores/core';
import type { Call, Router } from '../../middleware/router';
import { asAccount, authenticate, bearerToken } from '../../middleware/session';
import { throttled } from '../../middleware/throttle';
import { newCode } from '../../secrets';
import { changeFamily } from '../../write/changeFamily';
import type { Write } from '../../write/request';
import type { Change } from '../../write/store';
import { deleteSession } from '../accounts/queries';
import { startSession } from '../accounts/service';
import { assertRoomForCaregiver, join } from '../caregivers/joining';
import {
  countInvitations,
  deleteChildCodes,
  deleteInvitation,
  findCode,
  findInvitations,
  insertCode,
  takeCode,
} from './queries';

async function createCode({ db, family, actor }: Write, input: PairingCodeInput) {
  const [familyId, now] = [family.details.id, family.moment.now];
  const childId = input.kind === 'child' ? family.child(input.childId ?? '').id : null;
  if (childId) {
    await deleteChildCodes(db, familyId, childId);
    record(family, { kind: 'pairing_code_made' }, [childId]);
  } else {
    assertRoomForCaregiver(family);
    const open = await countInvitations(db, familyId, now);
    assertRoom(open, LIMITS.caregiversPerFamily, 'open invitations');
    record(family, { kind: 'invited' });
  }
  const minutes = childId ? LIMITS.childCodeMinutes : LIMITS.caregiverCodeMinutes;
  const expiresAt = plusMs(now, minutes * MINUTE_MS);
  const row = { id: randomUUID(), familyId, childId, createdBy: actor.id, expiresAt };
  for (;;) {
    const code = newCode(CODE_ALPHABETS[input.kind]);
    if (await insertCode(db, { ...row, code })) return { ...row, code };
  }
}

/** Signs out the child's device, if there is one. */
async function unpair(change: Change, childId: string): Promise<Child> {
  const child = change.family.child(childId);
  if (child.pairedDeviceId) await deleteSession(change.db, child.pairedDeviceId);
  change.revokes = true;
  return change.family.children.put({ ...child, pairedDeviceId: null });
}

async function pairChild(change: Change, childId: string, deviceName: string | undefined) {
  const { db, family } = change;
  const child = await unpair(change, childId);
  const { id, token } = await startSession(db, { childId }, deviceName, family.moment.now);
  family.children.put({ ...child, pairedDeviceId: id });
  family.moment.actor = { id: childId, role: 'child' };
  record(family, { kind: 'paired' }, [childId]);
  return { token, childId };
}

function redeemCode(call: Call, { code, displayName, deviceName }: RedeemInput) {
  return throttled(call, 'code', null, async () => {
    const issued = await findCode(call.database.db, code, call.clock.now());
    if (!issued) throw codeExpired();
    // The code goes in the same transaction, so a refusal keeps it and a race admits one.
    const using = <Result>(apply: (change: Change) => Promise<Result>) =>
      changeFamily(call, issued.familyId, {
        async apply(change) {
          if (!(await takeCode(change.db, issued.id))) throw codeExpired();
          return apply(change);
        },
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

export function pairingRoutes(router: Router): void {
  router.write('createPairingCode', (write, { body }) => createCode(write, body));
  router.open('redeemPairingCode', (call, { body }) => redeemCode(call, body));

  router.write('unpairChild', async (write, { id }) => {
    const { db, family } = write;
    if (family.child(id).pairedDeviceId) record(family, { kind: 'unpaired' }, [id]);
    await deleteChildCodes(db, family.details.id, id);
    return unpair(write, id);
  });

  router.read('listInvitations', async ({ db, family, now, actor }) => ({
    items: (await findInvitations(db, family.id, now)).map((row) =>
      row.createdBy === actor.id ? row : { ...row, code: null },
    ),
  }));

  router.write('cancelInvitation', async ({ db, family }, { id }) => {
    const cancelled = await deleteInvitation(db, family.details.id, family.moment.now, id);
    if (!cancelled) throw notFound('invitation');
    record(family, { kind: 'invitation_cancelled' });
  });
}
