import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks on a phone what a browser reads from a live region. */
export const announce = (message: string): void => {
  if (Platform.OS !== 'web')
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
};
