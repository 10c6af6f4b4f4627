import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import manifest from '../../package.json' with { type: 'json' };

/** The checkout or the installed package: two folders above server/src and dist/server alike. */
export const ROOT = join(fileURLToPath(import.meta.url), '../../..');

export const { version } = manifest;
