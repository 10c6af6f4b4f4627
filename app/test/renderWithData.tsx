import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { Snapshot } from '@chores/core';
import type { ReactElement } from 'react';
import { setActiveClient } from '../src/offline/activeClient';
import { testClient, type TestSetup } from './testClient';

export * from './sampleFamily';

notifyManager.setScheduler(queueMicrotask);

/** Renders on a real engine with in-memory storage, signed in to the sample family. */
export async function renderWithData(ui: ReactElement, setup?: TestSetup) {
  const data = await testClient(setup);
  const { client, server } = data;
  setActiveClient(client);
  render(<QueryClientProvider client={client.queries}>{ui}</QueryClientProvider>);
  await act(async () => {});

  return {
    ...data,
    /** Another device has changed the family. */
    serverHas: (snapshot: Snapshot) =>
      act(async () => {
        server.snapshot = snapshot;
        await client.refresh();
      }),
  };
}
