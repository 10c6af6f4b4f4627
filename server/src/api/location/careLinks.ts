import { randomBytes } from 'node:crypto';
import { CARE_PATHS, type CareLinkStatus, type NewCareLink, OWNTRACKS_USER } from '@chores/core';
import { careLinks } from '../../db/schema';
import { type Read, readChild } from '../../middleware/read';
import type { Call } from '../../middleware/router';
import { digest } from '../../secrets';
import type { Write } from '../../write/change';
import { recordActivity } from '../family/activity';
import { deleteLink, linkOf } from './linkQueries';

export const serverUrlOf = ({ config, request }: Call): string =>
  config.publicUrl ?? `${request.protocol}://${request.host}`;

function traccarUrl(serverUrl: string, secret: string): string {
  const settings = new URLSearchParams({
    url: serverUrl + CARE_PATHS.traccar,
    id: secret,
    accuracy: 'high',
    distance: '50',
    heartbeat: '600',
  });
  return `org.traccar.client://config?${settings.toString()}`;
}

const OWNTRACKS_HTTP_MODE = 3;

function ownTracksUrl(serverUrl: string, secret: string): string {
  const settings = JSON.stringify({
    _type: 'configuration',
    mode: OWNTRACKS_HTTP_MODE,
    url: serverUrl + CARE_PATHS.ownTracks,
    auth: true,
    username: OWNTRACKS_USER,
    password: secret,
    deviceId: 'phone',
    tid: 'ch',
  });
  const inline = Buffer.from(settings).toString('base64');
  return `owntracks:///config?inline=${encodeURIComponent(inline)}`;
}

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

export async function careLinkStatus(read: Read, childId: string): Promise<CareLinkStatus> {
  await readChild(read, childId);
  const [link] = await linkOf(read.db, { childId });
  const linked = link?.firstPointAt ? 'connected' : 'waiting';
  return { state: link ? linked : 'none', serverUrl: serverUrlOf(read) };
}
