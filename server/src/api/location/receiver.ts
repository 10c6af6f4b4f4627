import { derivedId, isTooFarAhead, type LocationPoint, Refusal, zoneMoves } from '@chores/core';
import { gathered } from '../../db/gathered';
import { digest } from '../../secrets';
import type { Services } from '../../services';
import { changeFamily, updatedFamily } from '../../write/changeFamily';
import { raiseSos } from '../sos/service';
import { recordPoint } from './crossings';
import type { CareReport } from './formats';
import {
  findLink,
  holdPoints,
  type JudgedPoint,
  type Link,
  markConnected,
  storeJudgedPoints,
} from './linkQueries';
import { lastGoodPoint } from './queries';

const unknownSecret = () =>
  new Refusal(401, {
    code: 'unknown_secret',
    message: 'This care app is not linked to a child. Set it up again from the parent app.',
  });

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
    const family = link.nextWorkAt > now ? link : await updatedFamily(services, link.familyId);
    const point = sent && !isTooFarAhead(sent, now) ? sent : null;
    if (family.subStatus === 'expired' || (!point && !sosAt)) return;

    const done = point && !sosAt && (await this.storeOrdinary(link, point));
    if (!done) await this.applyLocked(link, point, sosAt);
    if (point && !link.connected) await markConnected(services.database.db, link.secretHash, now);
  }

  /** False when the point changes a zone, or a zone changed while it was being judged. */
  private async storeOrdinary(link: Link, point: LocationPoint): Promise<boolean> {
    if (zoneMoves(link.zones, point).length > 0) {
      const last = await lastGoodPoint(this.services.database.db, link.childId);
      if (!last || point.at > last.at) return false;
    }
    return this.store({ ...point, secretHash: link.secretHash, revision: link.revision });
  }

  private applyLocked(link: Link, point: LocationPoint | null, sosAt: string | null) {
    const { childId } = link;
    return changeFamily(this.services, link.familyId, async (change) => {
      if ((await holdPoints(change.db, childId)) !== link.secretHash) throw unknownSecret();
      if (change.family.subStatus === 'expired') return;
      if (point) await recordPoint(change, childId, point);
      if (!sosAt) return;
      await raiseSos(change, {
        id: derivedId('care sos', childId, sosAt),
        childId,
        at: sosAt,
        position: point,
      });
    });
  }
}
