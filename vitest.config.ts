import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], seconds: number, isolate = true) => ({
  test: {
    name,
    include,
    isolate,
    setupFiles: 'server/test/support/cheapHashes.ts',
    testTimeout: seconds * 1000,
    hookTimeout: seconds * 1000,
  },
});

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      // A worker keeps its modules and its compiled database from one file to the next.
      project('unit', ['{core,server/src}/**/*.test.ts', 'e2e/sync/**/*.test.ts'], 120, false),
      project('api', ['server/test/**/*.test.ts'], 120, false),
      project('faults', ['e2e/faults/**/*.test.ts'], 900),
      project('package', ['e2e/package/**/*.test.ts'], 900),
    ],
  },
});
