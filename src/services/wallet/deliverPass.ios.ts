import WalletManager, { type WalletError } from 'react-native-wallet-manager';
import type { DeliverPass } from './types';

// The library's call for a file reports success even after a cancel.
export const deliverPass: DeliverPass = async (fileUri) => {
  try {
    await WalletManager.addPassFromUrl(fileUri);
    return 'added';
  } catch (error) {
    if ((error as WalletError).code === 'USER_CANCELLED') return 'cancelled';
    throw error;
  }
};
