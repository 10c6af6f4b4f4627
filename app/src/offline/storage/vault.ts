import * as SecureStore from 'expo-secure-store';
import type { AppName, Vault } from './types';

export function openVault(app: AppName): Vault {
  const key = `chores-${app}-session`;
  // Readable while the phone is locked, which is when an SOS wakes the app.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (text) =>
      text === null
        ? SecureStore.deleteItemAsync(key, options)
        : SecureStore.setItemAsync(key, text, options),
  };
}
