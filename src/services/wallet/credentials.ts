import type { PassCredentials } from './types';

/** The owner's opt-in. Expo writes these values into the bundle. */
export const readCredentials = (): PassCredentials | null => {
  const certificate = process.env.EXPO_PUBLIC_PASS_CERTIFICATE;
  const privateKey = process.env.EXPO_PUBLIC_PASS_KEY;
  const intermediate = process.env.EXPO_PUBLIC_PASS_INTERMEDIATE;
  return certificate && privateKey && intermediate
    ? { certificate, privateKey, intermediate }
    : null;
};
