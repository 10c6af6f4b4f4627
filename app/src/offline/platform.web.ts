export const canChooseServer: boolean = false;
export const defaultAddress: string = window.location.origin;
export const deviceName: string = 'Web browser';

export function watchDevice(listener: () => void): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  window.addEventListener('online', listener, options);
  window.addEventListener('offline', listener, options);
  document.addEventListener('visibilitychange', () => document.hidden || listener(), options);
  return () => watching.abort();
}
