import { sql } from 'drizzle-orm';
import { anyOf, lookup } from '../db/prepared';
import { inJson, jsonObject, selectRecords, wholeRow } from '../db/records';
import { caregivers, children, families, sessions } from '../db/schema';
import type { Session } from './session';

/** The session of a token's hash, with its member and their family. */
export const findSession = lookup<Session & { lastSeenAt: string }>(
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
