import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], seconds: number) => ({
  test: { name, include, testTimeout: seconds * 1000, hookTimeout: seconds * 1000 },
});

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      project('unit', ['{core,server/src}/**/*.test.ts', 'e2e/sync/**/*.test.ts'], 60),
      project('api', ['server/test/**/*.test.ts'], 60),
      project('faults', ['e2e/faults/**/*.test.ts'], 900),
      project('package', ['e2e/package/**/*.test.ts'], 900),
    ],
  },
});
