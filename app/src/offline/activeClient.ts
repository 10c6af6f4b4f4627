import type { DataClient } from './dataClient';

let active: DataClient | null = null;

export function setActiveClient(client: DataClient): DataClient {
  active = client;
  return client;
}

/** The app's one client, so that event handlers can reach it without a hook. */
export function activeClient(): DataClient {
  if (!active) throw new Error('Data is used outside a DataProvider.');
  return active;
}
