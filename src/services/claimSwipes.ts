import type { Ref } from 'react';
import type { View } from 'react-native';

// Refs for views that take swipes. Only a browser needs them.
export const claimVerticalSwipes: Ref<View> = null;
export const claimSidewaysSwipes: Ref<View> = null;
