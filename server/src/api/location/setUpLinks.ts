import { CARE_PATHS, OWNTRACKS_USER } from '@chores/core';
import type { Call } from '../../middleware/router';

export const serverUrlOf = ({ config, request }: Call): string =>
  config.publicUrl ?? `${request.protocol}://${request.host}`;

export function traccarUrl(serverUrl: string, secret: string): string {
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

export function ownTracksUrl(serverUrl: string, secret: string): string {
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
