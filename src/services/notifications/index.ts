import { guardNotifications } from './guardNotifications';
import { phoneCenter } from './phoneCenter';
import type { Notifications } from './types';

export * from './types';

export const createNotifications = (
  isSafetyMode: () => boolean
): Notifications => guardNotifications(phoneCenter, isSafetyMode);
