import { CARE_PATHS, type NewCareLink, OWNTRACKS_USER } from '@chores/core';

export interface CareApp {
  name: string;
  stores: { label: string; url: string }[];
  /** What to do with the set-up code, and then to start sharing. */
  connect: string;
  start: string;
  setupLink(link: NewCareLink): string;
  /** The same settings under the app's own names, for typing in. */
  settings(link: NewCareLink, serverUrl: string): Record<string, string>;
}

const stores = (appleId: number, androidId: string) => [
  { label: 'App Store', url: `https://apps.apple.com/app/id${appleId}` },
  { label: 'Google Play', url: `https://play.google.com/store/apps/details?id=${androidId}` },
];

export const CARE_APPS = {
  traccar: {
    name: 'Traccar Client',
    stores: stores(843156974, 'org.traccar.client'),
    connect: 'Scan the set-up code with that phone.',
    start: 'Turn tracking on, and allow location all the time.',
    setupLink: ({ traccarUrl }) => traccarUrl,
    settings: ({ secret }, serverUrl) => ({
      'Server URL': serverUrl + CARE_PATHS.traccar,
      'Device identifier': secret,
    }),
  },
  ownTracks: {
    name: 'OwnTracks',
    stores: stores(692424691, 'org.owntracks.android'),
    connect: 'Turn on “Allow external configuration” in its settings, then scan the set-up code.',
    start: 'Allow location all the time. OwnTracks has no SOS button.',
    setupLink: ({ ownTracksUrl }) => ownTracksUrl,
    settings: ({ secret }, serverUrl) => ({
      'URL (HTTP mode)': serverUrl + CARE_PATHS.ownTracks,
      Username: OWNTRACKS_USER,
      Password: secret,
    }),
  },
} satisfies Record<string, CareApp>;
