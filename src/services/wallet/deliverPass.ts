import { shareAsync } from 'expo-sharing';
import type { DeliverPass } from './types';

/** Android. Google Wallet's own API would send the tombstone to Google. */
export const deliverPass: DeliverPass = async (fileUri) => {
  await shareAsync(fileUri, { mimeType: 'application/vnd.apple.pkpass' });
  return 'shared';
};
