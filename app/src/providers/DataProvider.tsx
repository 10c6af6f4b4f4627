import { changeId } from '@chores/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';
import { v4 } from 'uuid';
import { createHttp } from '../api/client';
import { startPushes } from '../gateways/push';
import { guardWhatMoves } from '../hooks/useTapGuard';
import { setActiveClient } from '../offline/activeClient';
import { createDataClient, type DataClient } from '../offline/dataClient';
import { connectWith, type Device, realTimers } from '../offline/device';
import { defaultAddress, deviceName, watchDevice } from '../offline/platform';
import { openStorage, openVault } from '../offline/storage/openStorage';
import type { AppName } from '../offline/storage/rows';
import { dismissQuestion } from '../stores/sheetStore';
import { dismissAllToasts, retract } from '../stores/toastStore';

/** Questions and toasts belong to no screen, so nothing else takes them away with their reader. */
function clearOverlays(): void {
  dismissQuestion();
  dismissAllToasts();
}

/** Keeps what is on screen true to the data. Returns the ways to stop. */
export const followData = ({ family, session, queries }: DataClient) => [
  family.subscribe(({ view, refused }, before) => {
    guardWhatMoves();
    if (before.view && before.view.me.id !== view?.me.id) clearOverlays();
    if (view && refused !== before.refused) {
      retract(refused.map(({ key }) => changeId(view.me.id, key)));
    }
  }),
  session.subscribe(({ stage }, before) => {
    if (stage === 'signedOut' && before.stage !== stage) clearOverlays();
  }),
  queries.getQueryCache().subscribe(({ type }) => type === 'updated' && guardWhatMoves()),
];

const thisDevice = (app: AppName): Device => ({
  ...realTimers,
  app,
  name: deviceName,
  defaultAddress,
  storage: openStorage(app),
  vault: openVault(app),
  http: createHttp(),
  connect: connectWith(WebSocket),
  now: () => Date.now(),
  // `randomUUID` is missing on plain-http origins, such as a server on the home network.
  newId: () => v4({ random: getRandomBytes(16) }),
});

/** Opens the stored session and keeps it in sync. Every data hook needs one above it. */
export function DataProvider({ app, children }: { app: AppName; children: ReactNode }) {
  const [client] = useState(() => setActiveClient(createDataClient(thisDevice(app))));

  useEffect(() => {
    void client.start();
    const stops = [watchDevice(client.wake), startPushes(client), ...followData(client)];
    return () => {
      for (const stop of stops) stop();
      client.stop();
    };
  }, [client]);

  return <QueryClientProvider client={client.queries}>{children}</QueryClientProvider>;
}
