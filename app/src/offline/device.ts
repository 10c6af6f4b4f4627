import type { AxiosInstance } from 'axios';
import type { AppName, DeviceStorage, Vault } from './storage/rows';

export interface Timers {
  /** Runs `job` later, unless the function returned is called first. */
  after(ms: number, job: () => void): () => void;
  random(): number;
}

export interface SocketListener {
  onMessage(text: string): void;
  onClose(code: number): void;
}

/** All that the data layer needs from the outside world. */
export interface Device extends Timers {
  app: AppName;
  name?: string;
  defaultAddress: string;
  storage: DeviceStorage;
  vault: Vault;
  http: AxiosInstance;
  /** Opens a socket and sends `hello`. The function returned closes it. */
  connect(url: string, hello: string, listener: SocketListener): () => void;
  now(): number;
  newId(): string;
}

export const realTimers: Timers = {
  after(ms, job) {
    const timer = setTimeout(job, ms);
    return () => clearTimeout(timer);
  },
  random: Math.random,
};

export const connectWith =
  (Socket: typeof WebSocket): Device['connect'] =>
  (url, hello, { onMessage, onClose }) => {
    const socket = new Socket(url);
    socket.onopen = () => socket.send(hello);
    socket.onmessage = ({ data }) => onMessage(String(data));
    socket.onclose = ({ code }) => onClose(code);
    // A close always follows an error.
    socket.onerror = () => {};
    return () => {
      socket.onmessage = socket.onclose = null;
      socket.close();
    };
  };
