import { DEGREE_M, LIMITS, type LocationPoint, radians } from '@chores/core';
import simplify from 'simplify-js';

const FINEST_M = 2;
/** At worst the library recurses once per point and takes their square in time, so it gets pieces. */
const PIECE = 1000;

/** Keeps a route's ends and shape, dropping ever larger details until few enough points are left. */
export function simplifyRoute(points: LocationPoint[]): LocationPoint[] {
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
