import { AccessibilityInfo, BackHandler, type View } from 'react-native';

const MOUNTED_MS = 250;

/** Moves the screen reader to a view, once the native side has it. */
export const moveFocus = (view: View): void =>
  void setTimeout(
    AccessibilityInfo.sendAccessibilityEvent.bind(
      AccessibilityInfo,
      view,
      'focus'
    ),
    MOUNTED_MS
  );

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
