import {
  DEGREE_M,
  instantAt,
  LIMITS,
  type LocationPoint,
  plusDays,
  radians,
  record,
} from '@chores/core';
import simplify from 'simplify-js';
import type { Router } from '../../middleware/router';
import { offsetsOf } from '../../timeZones';
import { readChild } from '../children/routes';
import { careLinkRoutes } from './careLinks';
import { careRoutes } from './careRoutes';
import { holdPoints } from './linkQueries';
import { deleteHistory, lastPosition, routePoints } from './queries';

const FINEST_M = 2;
/** At worst the library recurses once per point and takes their square in time, so it gets pieces. */
const PIECE = 1000;

/** Keeps a route's ends and shape, dropping ever larger details until few enough points are left. */
function simplifyRoute(points: LocationPoint[]): LocationPoint[] {
  const lngDegreeM = DEGREE_M * Math.cos(radians(points[0]?.lat ?? 0));
  let line = points.map((point) => ({ x: point.lng * lngDegreeM, y: point.lat * DEGREE_M, point }));
  for (let metres = FINEST_M; line.length > LIMITS.simplifiedRoutePoints; metres *= 1.5) {
    const pieces = Array.from({ length: Math.ceil(line.length / PIECE) }, (_, index) =>
      line.slice(index * PIECE, (index + 1) * PIECE),
    );
    line = pieces.flatMap((piece) => simplify(piece, metres) as typeof line);
  }
  return line.map(({ point }) => point);
}

export function locationRoutes(router: Router): void {
  careLinkRoutes(router);
  void router.app.register((scope) => careRoutes(scope, router.services));

  router.read('getPosition', async (read, { id }) => {
    await readChild(read, id);
    return { position: await lastPosition(read.db, id, read.now) };
  });

  router.read('getRoute', async (read, { id: childId, query: { date = read.today, detail } }) => {
    await readChild(read, childId);
    // A care app's backlog can be older than the family, whose own offsets would not reach it.
    const offsets = offsetsOf(read.family.timeZone, date, date);
    const [from, until] = [instantAt(offsets, date), instantAt(offsets, plusDays(date, 1))];
    const points = await routePoints(read.db, { childId, from, until, now: read.now });
    return { points: detail === 'simplified' ? simplifyRoute(points) : points };
  });

  router.write('clearLocationHistory', async (write, { id }) => {
    const { db, family } = write;
    family.children.put({ ...family.child(id), locationClearedAt: family.moment.now });
    await holdPoints(db, [id]);
    await deleteHistory(db, id);
    record(family, { kind: 'locations_cleared' }, [id]);
    write.resyncs = true;
  });
}
