import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// Both calls read what the system already knows, and make no request.

export const isOnline = async (): Promise<boolean> =>
  (await getNetworkStateAsync()).isConnected === true;

export const onNetworkChange = (listener: (online: boolean) => void): void => {
  addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
};
