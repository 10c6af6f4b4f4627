import type { EndpointName, Endpoints, Input } from '@chores/core';
import { ApiClient } from '../../../src/client/apiClient';
import type { Db } from '../../../src/db/database';
import { createFamily, type TestFamily } from '../family';

/** The server that a scene plays on. */
export interface Stage {
  url: string;
  db: Db;
  now(): string;
}

/** A family with everybody who might call about it. Samples concern `child`, never `sibling`. */
export async function createScene(
  stage: Stage,
  existing?: { family: TestFamily; childId: string },
) {
  const family = existing?.family ?? (await createFamily(stage));
  const removed = await family.addCaregiver('Robin');
  await family.owner.call('removeCaregiver', { id: removed.id });
  return {
    stage,
    family,
    today: (await family.snapshot()).today,
    nobody: new ApiClient(stage.url),
    owner: family.owner,
    caregiver: await family.addCaregiver(),
    removed,
    child: await (existing ? family.pair(existing.childId) : family.addChild('Mia')),
    sibling: await family.addChild('Leo'),
  };
}

export type Scene = Awaited<ReturnType<typeof createScene>>;
export type Caller = 'nobody' | 'owner' | 'caregiver' | 'removed' | 'child' | 'sibling';

/** A valid call to one route. */
export interface Sample<Name extends EndpointName> {
  /** Makes whatever the call needs, however often it is run, and returns the input. */
  prepare?(scene: Scene): Promise<Input<Endpoints[Name]>> | Input<Endpoints[Name]>;
  /** The owner by default. */
  by?: Caller;
  status?: number;
  /** After the call, the scene is of no further use. */
  ends?: true;
}

export type Samples = { [Name in EndpointName]?: Sample<Name> };
