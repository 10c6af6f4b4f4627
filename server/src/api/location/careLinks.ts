import { randomBytes } from 'node:crypto';
import type { Caregiver, CareLinkStatus, NewCareLink } from '@chores/core';
import { careLinks } from '../../db/schema';
import { type Read, readChild } from '../../middleware/read';
import { digest } from '../../secrets';
import type { Change, Write } from '../../write/change';
import { raiseAlert, withdrawAlert } from '../alerts/raise';
import { recordActivity } from '../family/activity';
import { deleteLink, deleteLinksMadeBy, linkOf } from './linkQueries';
import { ownTracksUrl, serverUrlOf, traccarUrl } from './setUpLinks';

export function createCareLink(write: Write, id: string, serverUrl: string): NewCareLink {
  // In hex, since somebody may have to type it into the care app.
  const secret = randomBytes(16).toString('hex');
  write.batch.upsert(careLinks, {
    childId: write.child(id).id,
    secretHash: digest(secret),
    createdBy: write.actor.id,
    createdAt: write.now,
    firstPointAt: null,
    revision: 0,
  });
  withdrawAlert(write, 'care_link_ended', id);
  recordActivity(write, 'zone', 'made a set-up code for the care app', [id]);
  return {
    secret,
    traccarUrl: traccarUrl(serverUrl, secret),
    ownTracksUrl: ownTracksUrl(serverUrl, secret),
  };
}

export async function revokeCareLink(write: Write, id: string): Promise<void> {
  const { rowCount } = await deleteLink(write.db, write.child(id).id);
  if (rowCount) recordActivity(write, 'zone', 'disconnected the care app', [id]);
}

/** Whoever made a link knows its secret, and could go on posting positions and alarms with it. */
export async function endLinksMadeBy(change: Change, maker: Caregiver): Promise<void> {
  for (const { childId } of await deleteLinksMadeBy(change, maker.id)) {
    raiseAlert(change, {
      type: 'care_link_ended',
      refId: childId,
      childId,
      title: `Set up ${change.nameOf(childId)}’s care app again`,
      body: `${maker.displayName} set it up and is no longer in the family, so its positions and its SOS button no longer reach you.`,
      undecided: true,
      tellsActor: true,
    });
  }
}

export async function careLinkStatus(read: Read, childId: string): Promise<CareLinkStatus> {
  await readChild(read, childId);
  const [link] = await linkOf(read.db, { childId });
  const linked = link?.firstPointAt ? 'connected' : 'waiting';
  return { state: link ? linked : 'none', serverUrl: serverUrlOf(read) };
}
