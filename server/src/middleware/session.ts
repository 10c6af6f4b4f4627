import { type Actor, forbidden, MINUTE_MS, noFamily, notSignedIn, plusMs } from '@chores/core';
import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { touchSession } from '../api/accounts/queries';
import { anyOf, lookup } from '../db/prepared';
import { inJson, jsonObject, selectRecords, wholeRow } from '../db/records';
import { caregivers, children, families, type FamilyRow, sessions } from '../db/schema';
import { digest } from '../secrets';
import type { Services } from '../services';
import { updatedFamily } from '../write/changeFamily';
import { isUpToDate } from '../write/time';

const SEEN_PRECISION_MS = 5 * MINUTE_MS;

/** A signed-in device. An account that is in no family has neither `actor` nor `family`. */
export interface Session {
  sessionId: string;
  accountId: string | null;
  actor: Actor | null;
  family: FamilyRow | null;
}

export type AccountSession = Session & { accountId: string };
export type Member = Session & { actor: Actor; family: FamilyRow };

/** The session of a token's hash, with its member and their family. */
const findSession = lookup<Session & { lastSeenAt: string }>(
  'find sessions',
  sql`select "tokenHash" as key, ${jsonObject(sql`(select
      ${sessions.id} as "sessionId",
      ${sessions.accountId},
      ${inJson(sessions.lastSeenAt)} as "lastSeenAt",
      member.actor,
      ${jsonObject(selectRecords(families, wholeRow(families), sql`where id = member."familyId"`))} as family)`)} as row
    from ${sessions} left join lateral (
      select "familyId", json_build_object('id', id, 'role', role) as actor
      from ${caregivers} where "accountId" = ${sessions.accountId}
      union all
      select "familyId", json_build_object('id', id, 'role', 'child')
      from ${children} where id = ${sessions.childId}) member on true
    where "tokenHash" = ${anyOf('keys', 'text')}`,
);

export const bearerToken = ({ headers }: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

export async function authenticate(
  { database, clock }: Services,
  token: string | undefined,
): Promise<Session> {
  const row = token && (await findSession(database, digest(token)));
  if (!row) throw notSignedIn();
  const { sessionId, accountId, actor, family, lastSeenAt } = row;
  const now = clock.now();
  if (plusMs(lastSeenAt, SEEN_PRECISION_MS) < now)
    await touchSession(database.db, { sessionId, now });
  return { sessionId, accountId, actor, family };
}

export function asAccount(session: Session): AccountSession {
  const { accountId } = session;
  if (!accountId) throw forbidden('Only a caregiver can do this.');
  return { ...session, accountId };
}

export function asMember(session: Session): Member {
  const { actor, family } = session;
  if (!actor || !family) throw noFamily();
  return { ...session, actor, family };
}

/** The family, with any duty done that has come due. Until one has, this takes no lock. */
export const upToDate = async (services: Services, family: FamilyRow): Promise<FamilyRow> =>
  isUpToDate(family, services.clock.now()) ? family : updatedFamily(services, family.id);
