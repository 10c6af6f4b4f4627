import type { EndpointName } from '@chores/core';
import type { AnyInput } from '../../../src/client/apiClient';
import { accountSamples } from './accounts';
import { choreSamples } from './chores';
import { familySamples } from './family';
import { locationSamples } from './location';
import { rewardSamples } from './rewards';
import type { Samples, Scene } from './scene';

export * from './scene';

const SAMPLES: Required<Samples> = {
  ...accountSamples,
  ...familySamples,
  ...choreSamples,
  ...rewardSamples,
  ...locationSamples,
};

/** A valid call to any route, for the access test, the malformed input test and the benchmark. */
export function sampleOf(name: EndpointName) {
  const { by = 'owner', status = 200, ends = false, prepare } = SAMPLES[name];
  const input = async (scene: Scene) => ((await prepare?.(scene)) ?? {}) as AnyInput;
  return { by, status, ends, input };
}
