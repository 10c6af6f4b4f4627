import {
  derivedId,
  earlierOf,
  isTooFarAhead,
  type LocationPoint,
  positionsOf,
  raiseAlert,
  raiseSos,
  Refusal,
  whenIfLate,
  zoneMoves,
} from '@chores/core';
import { gathered } from '../../db/gathered';
import { digest } from '../../secrets';
import type { Services } from '../../services';
import { changeFamily, updatedFamily } from '../../write/changeFamily';
import type { Change } from '../../write/store';
import { isUpToDate } from '../../write/time';
import type { CareReport } from './formats';
import {
  findLink,
  holdPoints,
  type JudgedPoint,
  type Link,
  markConnected,
  storeJudgedPoints,
} from './linkQueries';
import { insertPoint, lastGoodPoint } from './queries';

const unknownSecret = () =>
  new Refusal(401, {
    code: 'unknown_secret',
    message: 'This care app is not linked to a child. Set it up again from the parent app.',
  });

/** Stores a point and applies the zone rules. */
async function recordPoint({ db, family }: Change, childId: string, point: LocationPoint) {
  const last = positionsOf(family, childId)?.lastGood;
  const isNew = await insertPoint(db, childId, point);
  if (!isNew || (last && point.at < last.at)) return;

  const moves = zoneMoves(
    family.zones.where((zone) => zone.childId === childId),
    point,
  );
  // Departures first: that is the order in which they happened.
  moves.sort((a, b) => Number(a.zone.inside) - Number(b.zone.inside));
  const at = earlierOf(point.at, family.moment.now);
  for (const { zone, alert: kind } of moves) {
    family.zones.put(zone);
    if (!kind) continue;
    raiseAlert(
      family,
      { kind, child: family.nameOf(childId), zone: zone.name, seen: whenIfLate(family, at) },
      { id: derivedId('alert', kind, zone.id, point.at), refId: zone.id, childId, at },
    );
  }
}

/** Takes what care apps post. A point that changes no zone needs two statements and no family lock. */
export class Receiver {
  private readonly store: (point: JudgedPoint) => Promise<boolean>;

  constructor(private readonly services: Services) {
    this.store = gathered(services.database, async (points: readonly JudgedPoint[]) => {
      const { db } = services.database;
      const stored = await storeJudgedPoints(db, { points: JSON.stringify(points) });
      const places = new Set(stored.map(({ place }) => place));
      return points.map((_, index) => places.has(index + 1));
    });
  }

  async receive({ secret, point: sent, sosAt }: CareReport): Promise<void> {
    const { services } = this;
    const link = secret ? await findLink(services.database, digest(secret)) : undefined;
    if (!link) throw unknownSecret();

    const now = services.clock.now();
    const family = isUpToDate(link, now) ? link : await updatedFamily(services, link.familyId);
    const point = sent && !isTooFarAhead(sent, now) ? sent : null;
    if (family.subStatus === 'expired' || (!point && !sosAt)) return;

    const done = point && !sosAt && (await this.storeOrdinary(link, point, now));
    if (!done) await this.applyLocked(link, point, sosAt);
    if (point && !link.connected) await markConnected(services.database.db, link.secretHash, now);
  }

  /** False when the point changes a zone, or a zone changed while it was being judged. */
  private async storeOrdinary(link: Link, point: LocationPoint, now: string): Promise<boolean> {
    if (zoneMoves(link.zones, point).length > 0) {
      const last = await lastGoodPoint(this.services.database.db, link.childId, now);
      if (!last || point.at > last.at) return false;
    }
    return this.store({ ...point, secretHash: link.secretHash, revision: link.revision });
  }

  private applyLocked(link: Link, point: LocationPoint | null, sosAt: string | null) {
    const { childId } = link;
    const sos = sosAt ? { id: derivedId('care sos', childId, sosAt), at: sosAt } : null;
    return changeFamily(this.services, link.familyId, {
      reads: { lists: ['zones'], positions: true, sosEvents: [sos?.id] },
      async apply(change) {
        const [current] = await holdPoints(change.db, [childId]);
        if (current?.secretHash !== link.secretHash) throw unknownSecret();
        if (change.family.details.subStatus === 'expired') return;
        if (point) await recordPoint(change, childId, point);
        if (sos) raiseSos(change.family, { ...sos, childId, position: point });
      },
    });
  }
}
