import type { View } from 'react-native';

/** A ref for a view that takes swipes. Only a browser needs it. */
export const claimSwipes: Record<
  'vertical' | 'horizontal',
  ((view: View | null) => void) | undefined
> = {
  vertical: undefined,
  horizontal: undefined,
};
