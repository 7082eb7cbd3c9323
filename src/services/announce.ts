import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, so what appears in one is spoken by this. */
export const announce = (message: string): void => {
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
};
