import { randomBytes } from 'node:crypto';
import {
  CARE_PATHS,
  type Caregiver,
  conflict,
  NO_CARE_LINK,
  OWNTRACKS_USER,
  raiseAlert,
  record,
  withdrawAlert,
} from '@chores/core';
import { careLinks } from '../../db/schema';
import type { Call, Router } from '../../middleware/router';
import { digest } from '../../secrets';
import type { Change } from '../../write/store';
import { readChild } from '../children/routes';
import { deleteLink, deleteLinksMadeBy, linkOf } from './linkQueries';

const serverUrlOf = ({ config, request }: Call): string =>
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

/** Whoever made a link knows its secret, and could go on posting positions and alarms with it. */
export async function endLinksMadeBy({ db, family }: Change, maker: Caregiver): Promise<void> {
  const childIds = family.children.where().map(({ id }) => id);
  for (const { childId } of await deleteLinksMadeBy(db, childIds, maker.id)) {
    raiseAlert(
      family,
      { kind: 'care_link_ended', child: family.nameOf(childId), maker: maker.displayName },
      { refId: childId, childId, undecided: true, tellsActor: true },
    );
  }
}

const idOf = (link?: { secretHash: string }) =>
  link ? digest(link.secretHash).slice(0, 16) : NO_CARE_LINK;

async function assertAsShown({ db, family }: Change, childId: string, shownAs?: string) {
  const { name } = family.child(childId);
  if (shownAs === undefined || shownAs === idOf((await linkOf(db, { childId }))[0])) return;
  throw conflict(
    'care_link_changed',
    `The set-up of ${name}’s care app has changed meanwhile, and was left as it is.`,
  );
}

export function careLinkRoutes(router: Router): void {
  router.read('getCareLink', async (read, { id: childId }) => {
    await readChild(read, childId);
    const [link] = await linkOf(read.db, { childId });
    const linked = link?.firstPointAt ? 'connected' : 'waiting';
    return { linkId: idOf(link), state: link ? linked : 'none', serverUrl: serverUrlOf(read) };
  });

  router.write('createCareLink', async (write, { id, query }, call) => {
    const { family, batch, actor } = write;
    await assertAsShown(write, id, query.shownAs);
    // In hex, since somebody may have to type it into the care app.
    const secret = randomBytes(16).toString('hex');
    const secretHash = digest(secret);
    batch.upsert(careLinks, {
      childId: family.child(id).id,
      secretHash,
      createdBy: actor.id,
      createdAt: family.moment.now,
      firstPointAt: null,
      revision: 0,
    });
    withdrawAlert(family, 'care_link_ended', id);
    record(family, { kind: 'care_link_made' }, [id]);
    const url = serverUrlOf(call);
    return {
      linkId: idOf({ secretHash }),
      secret,
      traccarUrl: traccarUrl(url, secret),
      ownTracksUrl: ownTracksUrl(url, secret),
    };
  });

  router.write('revokeCareLink', async (write, { id, query }) => {
    const { db, family } = write;
    await assertAsShown(write, id, query.shownAs);
    const { rowCount } = await deleteLink(db, family.child(id).id);
    if (rowCount) record(family, { kind: 'care_link_ended' }, [id]);
  });
}
