import { join } from 'node:path';
import { ROOT } from '../../server/src/installation';
import { run } from '../lib/run';
import { buildIfStale } from './stamp';

export const buildServer = () =>
  buildIfStale({
    title: 'Building the server',
    outDir: join(ROOT, 'dist/server'),
    inputs: ['server/src/**', 'tsdown.config.ts'],
    build: async () => void (await run('tsdown', [])),
  });
