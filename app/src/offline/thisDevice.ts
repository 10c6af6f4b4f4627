import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';
import { createHttp } from '../api/client';
import { connectWith, type Device, realTimers } from './device';
import { defaultAddress, deviceName } from './platform';
import { openStorage } from './storage/openStorage';
import type { AppName } from './storage/types';
import { openVault } from './storage/vault';

export const thisDevice = (app: AppName): Device => ({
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
