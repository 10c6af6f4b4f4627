import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { startPushes } from '../gateways/push';
import { setActiveClient } from '../offline/activeClient';
import { createDataClient } from '../offline/dataClient';
import { watchDevice } from '../offline/platform';
import type { AppName } from '../offline/storage/types';
import { thisDevice } from '../offline/thisDevice';
import { retractSuccess } from '../stores/toastStore';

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
