import {
  type Capabilities,
  changeId,
  changesSince,
  type Difference,
  differenceFor,
  earliestChangeableDay,
  snapshot,
} from '@chores/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { differences } from '../../db/schema';
import { inputOf, type Router } from '../../middleware/router';
import {
  asMember,
  authenticate,
  bearerToken,
  type Member,
  upToDate,
} from '../../middleware/session';
import { digest } from '../../secrets';
import { familyOffsets } from '../../timeZones';
import { SNAPSHOTS } from './queries';

const changesAfter = prepared('changes after', (db) =>
  db
    .select({ version: differences.version, changes: differences.changes })
    .from(differences)
    .where(
      and(
        eq(differences.familyId, sql.placeholder('familyId')),
        gt(differences.version, sql.placeholder('since')),
      ),
    )
    .orderBy(differences.version),
);

/** Null unless every change since that version is still kept. */
async function differenceSince(db: Db, member: Member, since: number): Promise<Difference | null> {
  const { id: familyId, version } = member.family;
  const rows = since < version ? await changesAfter(db, { familyId, since }) : [];
  const unbroken = rows.every((row, index) => row.version === since + index + 1);
  if (since > version || !unbroken || since + rows.length < version) return null;
  const changes = rows.map((row) => row.changes);
  return differenceFor(member.actor, changes, since);
}

export function snapshotRoutes(router: Router): void {
  const { config, pushGateway, database } = router.services;
  const capabilities: Capabilities = {
    billing: config.billing,
    publicUrl: config.publicUrl,
    reachesClosedApps: pushGateway.reachesClosedApps,
  };
  const inJson = JSON.stringify(capabilities);
  /** A release or a setting that changes the snapshot also changes its tag. */
  const edition = digest(SNAPSHOTS.owner.text + SNAPSHOTS.child.text + inJson).slice(0, 8);
  /** Read state, the day and the subscription all raise the version when they change. */
  const etag = ({ actor }: Member, version: number | string) =>
    `"${edition}.${actor.id}.${version}"`;

  /**
   * The database builds the JSON in one statement, so it is of one version and is never parsed
   * here. Nothing when the day, the zone or the membership has changed since `member` was read.
   */
  async function whole({ actor, family }: Member, keys: string[]) {
    const [row] = await SNAPSHOTS[actor.role](database.db, {
      familyId: family.id,
      viewerId: actor.id,
      timeZone: family.timeZone,
      today: family.today,
      offsets: JSON.stringify(familyOffsets(family)),
      capabilities: inJson,
      since: earliestChangeableDay(family.today),
      keys,
      changeIds: keys.map((key) => changeId(actor.id, key)),
    });
    return row;
  }

  router.raw(
    'getSnapshot',
    async (call) => {
      const { request, reply } = call;
      for (;;) {
        const session = asMember(await authenticate(call, bearerToken(request)));
        const { since, keys: asked } = inputOf('getSnapshot', request).query;
        const keys = asked?.split(',').filter(Boolean) ?? [];
        const member = { ...session, family: await upToDate(call, session.family) };

        const unchanged = etag(member, member.family.version);
        if (keys.length === 0 && request.headers['if-none-match']?.includes(unchanged)) {
          reply.code(304).header('etag', `W/${unchanged}`);
          return '';
        }
        const difference = since && (await differenceSince(database.db, member, Number(since)));
        if (difference) return JSON.stringify({ difference, capabilities });

        const row = await whole(member, keys);
        if (!row) continue;
        reply.header('etag', `W/${etag(member, row.version)}`);
        return row.json;
      }
    },
    z.union([snapshot, changesSince]),
  );
}
