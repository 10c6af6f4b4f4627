import NetInfo from '@react-native-community/netinfo';
import { modelName } from 'expo-device';
import { AppState } from 'react-native';

export const canChooseServer: boolean = true;
export const defaultAddress: string = process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:3000';
/** Such as "Pixel 8". The name that its owner gave it often holds their own. */
export const deviceName: string = modelName ?? 'Phone or tablet';

/** Calls `listener` on return to the foreground and whenever the network comes, goes or changes. */
export function watchDevice(listener: () => void): () => void {
  // Only our own server's answers count as being online, so NetInfo has nothing to probe.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let network: string | undefined;
  const stopNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const before = network;
    network = `${type} ${isConnected}`;
    if (before !== undefined && before !== network) listener();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
