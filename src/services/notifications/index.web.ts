import { guardNotifications } from './guardNotifications';
import { createMemoryCenter } from './memoryCenter';
import type { Notifications } from './types';

export * from './types';

export const testNotifications = createMemoryCenter();

// Browser tests read the stand-in through `window.testNotifications`.
Object.assign(globalThis, { testNotifications });

export const createNotifications = (
  isSafetyMode: () => boolean
): Notifications => guardNotifications(testNotifications, isSafetyMode);
