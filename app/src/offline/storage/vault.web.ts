import type { AppName, Vault } from './types';

export function openVault(app: AppName): Vault {
  const key = `chores-${app}-session`;
  return {
    read: async () => localStorage.getItem(key),
    write: async (text) =>
      text === null ? localStorage.removeItem(key) : localStorage.setItem(key, text),
  };
}
