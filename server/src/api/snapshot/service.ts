import { type Capabilities, changeId, earliestChangeableDay } from '@chores/core';
import type { Member } from '../../middleware/session';
import { digest } from '../../secrets';
import type { Services } from '../../services';
import { familyOffsets } from '../../timeZones';
import { caregiverSnapshot, childSnapshot } from './queries';

export function snapshotReader({ config, pushGateway, database }: Services) {
  const capabilities = JSON.stringify({
    billing: config.billing,
    publicUrl: config.publicUrl,
    reachesClosedApps: pushGateway.reachesClosedApps,
  } satisfies Capabilities);
  /** A release or a setting that changes the snapshot also changes its tag. */
  const edition = digest(caregiverSnapshot.text + childSnapshot.text + capabilities).slice(0, 8);

  return {
    /** Read state, the day and the subscription all raise the version when they change. */
    etag: ({ actor }: Member, version: number) => `"${edition}.${actor.id}.${version}"`,

    /**
     * The database builds the JSON in one statement, so it is of one version and is never parsed
     * here. Nothing when the day, the zone or the membership has changed since `member` was read.
     */
    async read({ actor, family }: Member, keys: string[]) {
      const read = actor.role === 'child' ? childSnapshot : caregiverSnapshot;
      const [row] = await read(database.db, {
        familyId: family.id,
        viewerId: actor.id,
        timeZone: family.timeZone,
        today: family.today,
        offsets: JSON.stringify(familyOffsets(family)),
        capabilities,
        since: earliestChangeableDay(family.today),
        keys,
        changeIds: keys.map((key) => changeId(actor.id, key)),
      });
      return row;
    },
  };
}
