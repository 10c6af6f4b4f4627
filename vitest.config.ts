import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], seconds: number, isolate = true) => ({
  test: { name, include, isolate, testTimeout: seconds * 1000, hookTimeout: seconds * 1000 },
});

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      project('unit', ['{core,server/src}/**/*.test.ts', 'e2e/sync/**/*.test.ts'], 60),
      // A worker keeps its compiled database from one file to the next.
      project('api', ['server/test/**/*.test.ts'], 60, false),
      project('faults', ['e2e/faults/**/*.test.ts'], 900),
      project('package', ['e2e/package/**/*.test.ts'], 900),
    ],
  },
});
