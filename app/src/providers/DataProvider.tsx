import { QueryClientProvider } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';
import { v4 } from 'uuid';
import { createHttp } from '../api/client';
import { startPushes } from '../gateways/push';
import { setActiveClient } from '../offline/activeClient';
import { createDataClient } from '../offline/dataClient';
import { connectWith, type Device, realTimers } from '../offline/device';
import { defaultAddress, deviceName, watchDevice } from '../offline/platform';
import { openStorage, openVault } from '../offline/storage/openStorage';
import type { AppName } from '../offline/storage/rows';
import { retractSuccess } from '../stores/toastStore';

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
    const stopWatching = watchDevice(client.wake);
    const stopPushes = startPushes(client);
    const stopRetracting = client.family.subscribe(({ refused }, before) => {
      if (refused.length > before.refused.length) retractSuccess();
    });
    return () => {
      stopRetracting();
      stopPushes();
      stopWatching();
      client.stop();
    };
  }, [client]);

  return <QueryClientProvider client={client.queries}>{children}</QueryClientProvider>;
}
