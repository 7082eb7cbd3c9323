import { AccessibilityInfo, BackHandler, type View } from 'react-native';

/** Moves the screen reader to a view. */
export const moveFocus = (view: View): void =>
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

/** Android's back button. Returns the way to stop listening. */
export const onBackRequest = (listener: () => void): (() => void) => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};

/** A phone's action sheet needs no name. */
export const nameActionSheet = (_name: string): void => undefined;
