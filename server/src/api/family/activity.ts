import { randomUUID } from 'node:crypto';
import type { Activity } from '@chores/core';
import { activities } from '../../db/schema';
import type { Change } from '../../write/change';

/** Notes who did what. `summary` follows the actor's name, and leaves the children's names out. */
export function recordActivity(
  change: Change,
  kind: Activity['kind'],
  summary: string,
  childIds: string[] = [],
): void {
  change.batch.insert(activities, {
    id: randomUUID(),
    familyId: change.family.id,
    at: change.now,
    actorId: change.actor?.id ?? null,
    childIds,
    kind,
    summary,
  });
}
