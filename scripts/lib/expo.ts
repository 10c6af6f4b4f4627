import { mkdirSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../server/src/installation';
import type { AppName } from '../../server/src/web/apps';

/** How the Expo CLI is started for one of the two apps. */
export function expoOptions(app: AppName, mode: 'production' | 'development' = 'production') {
  // Metro's cache has a fixed name in the temp folder, where another user's would be read-only.
  const cache = join(tmpdir(), `parent-chore-tracker-${userInfo().username}`);
  mkdirSync(cache, { recursive: true, mode: 0o700 });
  return {
    cwd: join(ROOT, 'app'),
    env: {
      APP_VARIANT: app,
      NODE_ENV: mode,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      TMPDIR: cache,
    },
  };
}
