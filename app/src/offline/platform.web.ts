// In this order, since Edge also says that it is Chrome, Chrome Safari, and an iPhone a Mac.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];

const { userAgent } = navigator;
const [browser = 'Browser'] =
  Object.entries(BROWSERS).find(([, mark]) => mark.test(userAgent)) ?? [];
const system = SYSTEMS.find((name) => userAgent.includes(name)) ?? 'a computer';

export const canChooseServer: boolean = false;
export const defaultAddress: string = window.location.origin;
export const deviceName: string = `${browser} on ${system}`;

export function watchDevice(listener: () => void): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  window.addEventListener('online', listener, options);
  window.addEventListener('offline', listener, options);
  document.addEventListener('visibilitychange', () => document.hidden || listener(), options);
  return () => watching.abort();
}
