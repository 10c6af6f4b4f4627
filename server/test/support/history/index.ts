import fc from 'fast-check';
import { expect } from 'vitest';
import type { TestServer } from '../server';
import { MOVES } from './moves';
import { history, type Step } from './steps';
import { createWorld, type World } from './world';

export type { World };

interface Histories {
  seed: number;
  runs: number;
  /** Every twelve steps cover about a day. */
  steps: number;
  afterEachStep?: (world: World) => Promise<void>;
  atTheEnd: (world: World) => Promise<void>;
}

async function take(world: World, step: Step) {
  const [allowed, answer] = MOVES[step.kind](world, step);
  world.model.plan();
  const { status, error } = await answer;
  expect(allowed ? [200] : [404, 409, 422], `${step.kind}: ${error?.message}`).toContain(status);
}

/**
 * Lives through random histories, each with a new family. The server must allow what the model
 * does. HISTORY_RUNS and HISTORY_SEED ask for more histories, or for others.
 */
export const liveHistories = (
  server: TestServer,
  { seed, runs, steps, afterEachStep, atTheEnd }: Histories,
) =>
  fc.assert(
    fc.asyncProperty(history(steps), async (all) => {
      const world = await createWorld(server);
      for (const step of all) {
        await take(world, step);
        await afterEachStep?.(world);
      }
      await atTheEnd(world);
    }),
    {
      seed: Number(process.env.HISTORY_SEED ?? seed),
      numRuns: Number(process.env.HISTORY_RUNS ?? runs),
      endOnFailure: true,
    },
  );
