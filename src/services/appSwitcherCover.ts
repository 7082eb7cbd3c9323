import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/**
 * Call it when the root component mounts: Android's flag belongs to the
 * activity, and also blocks screenshots.
 */
export const coverInAppSwitcher = (): void => {
  void (Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(FULL_BLUR)
    : // The library skips a key that it has seen, even for a new activity.
      preventScreenCaptureAsync(`mount-${Date.now()}`));
};
