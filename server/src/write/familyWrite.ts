import { randomUUID } from 'node:crypto';
import {
  assertAllowed,
  changeId,
  conflict,
  type Endpoint,
  noFamily,
  notSignedIn,
  Refusal,
  refused,
  subscriptionExpired,
  worksWhenExpired,
} from '@chores/core';
import { isDuplicate } from '../db/errors';
import { answers } from '../db/schema';
import type { Member } from '../middleware/session';
import type { Services } from '../services';
import type { Change, Write } from './change';
import { changeFamily } from './changeFamily';
import { keepFirstAnswer, type StoredAnswer } from './queries';

export interface WriteRequest {
  endpoint: Endpoint;
  member: Member;
  key: string | undefined;
  requestHash: string;
}

type Reply = Pick<StoredAnswer, 'status' | 'body'>;

/** Refusals that the family's state gave. Others depend on the sender, and may pass later. */
const FINAL_REFUSALS = [404, 409, 422];

/** Thrown to leave the transaction, which gives the raised version back. */
class Repeat extends Error {
  constructor(readonly answer: StoredAnswer) {
    super('This key has an answer.');
  }
}

/** The sender as they are now that the lock is held: they may have been removed while waiting. */
function currentActor(change: Change, { actor }: Member) {
  if (actor.role === 'child') return actor;
  const caregiver = change.caregivers.find(({ id }) => id === actor.id);
  if (!caregiver) throw noFamily();
  return { id: caregiver.id, role: caregiver.role };
}

/** Runs a member's request to change their family, at most once for each idempotency key. */
export async function familyWrite(
  services: Services,
  { endpoint, member, key, requestHash }: WriteRequest,
  apply: (write: Write) => unknown,
): Promise<Reply> {
  const familyId = member.family.id;
  const remembered = key !== undefined && !endpoint.secret;
  const id = remembered ? changeId(member.actor.id, key) : randomUUID();
  const stored = (reply: Reply) => ({ ...reply, id, familyId, requestHash });
  const repeated = (answer: StoredAnswer) => {
    if (answer.requestHash === requestHash) return answer;
    throw refused('key_reused', 'This Idempotency-Key was already used for another request.');
  };

  try {
    return await changeFamily(
      services,
      familyId,
      async (change) => {
        if (change.family.subStatus === 'expired' && !worksWhenExpired(endpoint)) {
          throw subscriptionExpired();
        }
        const write = Object.assign(change, { id, actor: currentActor(change, member) });
        const answer = endpoint.response.parse((await apply(write)) ?? {});
        const reply = { status: 200, body: JSON.stringify(answer) };
        if (remembered) change.batch.insert(answers, stored(reply));
        return reply;
      },
      {
        sessionId: member.sessionId,
        changeId: id,
        admit(change, { signedIn, answer }) {
          if (!signedIn) throw notSignedIn();
          const actor = currentActor(change, member);
          if (answer) throw new Repeat(answer);
          assertAllowed(endpoint, actor);
        },
      },
    );
  } catch (thrown) {
    if (thrown instanceof Repeat) return repeated(thrown.answer);
    const error = isDuplicate(thrown) ? conflict('id_taken', 'That id is already in use.') : thrown;
    if (!remembered || !(error instanceof Refusal) || !FINAL_REFUSALS.includes(error.status)) {
      throw error;
    }
    const reply = { status: error.status, body: JSON.stringify({ error: error.details }) };
    return repeated(await keepFirstAnswer(services.database.db, stored(reply)));
  }
}
