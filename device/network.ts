import * as Network from 'expo-network';
import { logFailure } from './log';

/** Reports whether the device has a connection, now and at each change. Returns how to stop. */
export function watchConnection(report: (connected: boolean) => void): () => void {
  const listener = ({ isConnected }: Network.NetworkState): void => report(isConnected !== false);
  Network.getNetworkStateAsync().then(listener, (error) => logFailure('check the connection', error));
  const subscription = Network.addNetworkStateListener(listener);
  return () => subscription.remove();
}
