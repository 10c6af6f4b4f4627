import { randomUUID } from 'node:crypto';
import {
  type Actor,
  type ActorMoment,
  type AnyCommand,
  assertAllowed,
  changeId,
  commandMoment,
  type Endpoint,
  idTaken,
  noFamily,
  notSignedIn,
  type Reads,
  Refusal,
  refused,
  subscriptionExpired,
  worksWhenExpired,
} from '@chores/core';
import type { Db } from '../db/database';
import { isDuplicate } from '../db/errors';
import { answers } from '../db/schema';
import type { Member } from '../middleware/session';
import type { Services } from '../services';
import { changeFamily } from './changeFamily';
import type { Members, StoredAnswer } from './read';
import type { Change } from './store';

/** A change that somebody asked for. */
export type Write = Change & { actor: Actor };

export interface WriteRequest {
  endpoint: Endpoint & Pick<AnyCommand, 'madeAt'>;
  member: Member;
  input: unknown;
  key: string | undefined;
  madeAt: string | undefined;
  requestHash: string;
  reads: Reads | undefined;
  apply(write: Write, moment: ActorMoment): unknown;
}

export type Reply = Pick<StoredAnswer, 'status' | 'body'>;

/** Refusals that the family's state gave. Others depend on the sender, and may pass later. */
const FINAL_REFUSALS = [404, 409, 422];

/** Thrown to leave the transaction, which gives the raised version back. */
class Repeat extends Error {
  constructor(readonly answer: StoredAnswer) {
    super('This key has an answer.');
  }
}

/** The sender as they are now that the lock is held: they may have been removed while waiting. */
function currentActor({ caregivers }: Members, actor: Actor): Actor {
  if (actor.role === 'child') return actor;
  const caregiver = caregivers.find(({ id, accountId }) => id === actor.id && accountId !== null);
  if (!caregiver) throw noFamily();
  return { id: caregiver.id, role: caregiver.role };
}

/** Stores an answer unless its key already has one, and returns whichever was first. */
async function keepFirstAnswer(db: Db, answer: StoredAnswer): Promise<StoredAnswer> {
  const [first] = await db
    .insert(answers)
    .values(answer)
    .onConflictDoUpdate({ target: answers.id, set: { id: answer.id } })
    .returning();
  return first ?? answer;
}

/** Runs a member's request to change their family, at most once for each idempotency key. */
export async function runWrite(services: Services, request: WriteRequest): Promise<Reply> {
  const { endpoint, member, input, key, madeAt, requestHash } = request;
  const familyId = member.family.id;
  const remembered = key !== undefined && !endpoint.secret;
  const id = remembered ? changeId(member.actor.id, key) : randomUUID();
  const stored = (reply: Reply) => ({ ...reply, id, familyId, requestHash });
  const repeated = (answer: StoredAnswer) => {
    if (answer.requestHash === requestHash) return answer;
    throw refused('key_reused', 'This Idempotency-Key was already used for another request.');
  };

  try {
    return await changeFamily(services, familyId, {
      reads: request.reads,
      sessionId: member.sessionId,
      changeId: id,
      admit(members) {
        if (!members.signedIn) throw notSignedIn();
        const actor = currentActor(members, member.actor);
        if (members.answer) throw new Repeat(members.answer);
        assertAllowed(endpoint, actor);
      },
      moment(family, members, clock) {
        if (family.details.subStatus === 'expired' && !worksWhenExpired(endpoint)) {
          throw subscriptionExpired();
        }
        const actor = currentActor(members, member.actor);
        return commandMoment(family, endpoint, input, { id, actor, clock, madeAt });
      },
      async apply(change) {
        const moment = change.family.moment as ActorMoment;
        const result = await request.apply(Object.assign(change, { actor: moment.actor }), moment);
        const reply = { status: 200, body: JSON.stringify(endpoint.response.parse(result ?? {})) };
        if (remembered) change.batch.insert(answers, stored(reply));
        return reply;
      },
    });
  } catch (thrown) {
    if (thrown instanceof Repeat) return repeated(thrown.answer);
    const error = isDuplicate(thrown) ? idTaken() : thrown;
    if (!remembered || !(error instanceof Refusal) || !FINAL_REFUSALS.includes(error.status)) {
      throw error;
    }
    const reply = { status: error.status, body: JSON.stringify({ error: error.details }) };
    return repeated(await keepFirstAnswer(services.database.db, stored(reply)));
  }
}
