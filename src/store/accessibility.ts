import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Motion is off until the system has said that it is welcome. */
export const useReduceMotion = create<boolean>(() => true);

export const followReduceMotion = (): void => {
  const update = (reduced: boolean): void => useReduceMotion.setState(reduced);
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
};
