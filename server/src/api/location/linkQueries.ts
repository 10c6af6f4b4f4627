import { type LocationPoint, type SubStatus, type Zone, zone } from '@chores/core';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { anyOf, lookup, prepared, statement } from '../../db/prepared';
import { inJson, jsonArray, selectRecords } from '../../db/records';
import { careLinks, children, families, locationPoints, zones } from '../../db/schema';

const { placeholder } = sql;

/** A care link, with all that is needed to judge its next point. */
export interface Link {
  secretHash: string;
  childId: string;
  familyId: string;
  revision: number;
  connected: boolean;
  subStatus: SubStatus;
  validFrom: string;
  nextWorkAt: string;
  zones: Zone[];
}

export const findLink = lookup<Link>(
  'find care links',
  sql`select "secretHash" as key, (select row_to_json(link) from (
      select "secretHash", "childId", "familyId", revision, "firstPointAt" is not null as connected,
        "subStatus", ${inJson(families.validFrom)} as "validFrom", ${inJson(families.nextWorkAt)} as "nextWorkAt",
        ${jsonArray(selectRecords(zones, zone, sql`where ${zones.childId} = ${children.id}`))} as zones
      from ${children} join ${families} on ${families.id} = "familyId"
      where ${children.id} = "childId") link) as row
    from ${careLinks} where "secretHash" = ${anyOf('keys', 'text')}`,
);

export type JudgedPoint = LocationPoint & Pick<Link, 'secretHash' | 'revision'>;

/**
 * Stores each point whose link is still as it was when the point was judged, and returns their
 * places in the list, from 1. It waits for no lock: a link or child that is being changed is
 * left out.
 */
export const storeJudgedPoints = statement<{ place: number }>(
  'store judged points',
  sql`with kept as materialized (
      select point.*, link."childId"
      from rows from (json_to_recordset(${placeholder('points')}) as (
          "secretHash" text, revision int, at timestamptz, lat float8, lng float8, "accuracyM" float8
        )) with ordinality point,
        lateral (
          select "childId" from ${careLinks} join ${children} on id = "childId"
          where "secretHash" = point."secretHash" and revision = point.revision
          for key share of ${children} skip locked for share of ${careLinks} skip locked) link
    ), stored as (
      insert into ${locationPoints} ("childId", at, lat, lng, "accuracyM")
      select "childId", at, lat, lng, "accuracyM" from kept order by "childId", at
      on conflict do nothing
    )
    select ordinality::int as place from kept`,
);

/**
 * Waits for these children's points that are being stored without the family's lock, and makes those
 * still under way take it. Whatever changes a child's zones calls this first.
 */
export const holdPoints = (db: Db, childIds: string[]) =>
  db
    .update(careLinks)
    .set({ revision: sql`${careLinks.revision} + 1` })
    .where(inArray(careLinks.childId, childIds))
    .returning({ secretHash: careLinks.secretHash });

export const markConnected = (db: Db, secretHash: string, now: string) =>
  db
    .update(careLinks)
    .set({ firstPointAt: now })
    .where(and(eq(careLinks.secretHash, secretHash), isNull(careLinks.firstPointAt)));

export const linkOf = prepared('care link of child', (db) =>
  db
    .select({ firstPointAt: careLinks.firstPointAt, secretHash: careLinks.secretHash })
    .from(careLinks)
    .where(eq(careLinks.childId, placeholder('childId'))),
);

export const deleteLink = (db: Db, childId: string) =>
  db.delete(careLinks).where(eq(careLinks.childId, childId));

export const deleteLinksMadeBy = (db: Db, childIds: string[], caregiverId: string) =>
  db
    .delete(careLinks)
    .where(and(inArray(careLinks.childId, childIds), eq(careLinks.createdBy, caregiverId)))
    .returning({ childId: careLinks.childId });
