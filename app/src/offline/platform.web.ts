import Constants from 'expo-constants';

/** An iPhone also says that it is like a Mac, and Android that it is Linux. */
const SYSTEMS = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];
const system = SYSTEMS.find((name) => navigator.userAgent.includes(name));

export const canChooseServer: boolean = false;
export const defaultAddress: string = window.location.origin;
export const deviceName: string = `${Constants.deviceName ?? 'Browser'} on ${system ?? 'a computer'}`;

export function watchDevice(listener: () => void): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  window.addEventListener('online', listener, options);
  window.addEventListener('offline', listener, options);
  document.addEventListener('visibilitychange', () => document.hidden || listener(), options);
  return () => watching.abort();
}
