// Metro's inline requires load the library at the first call, not at start-up.
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationCenter } from './types';

const CHANNEL_ID = 'weekly-summary';

/**
 * Android reports "never asked" and "refused once" alike. The channel is made
 * just before the first prompt, so having it means that the prompt was shown.
 */
const createChannel = async (): Promise<'created' | 'existed'> => {
  if (await getNotificationChannelAsync(CHANNEL_ID)) return 'existed';
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Weekly summary',
    importance: AndroidImportance.DEFAULT,
    showBadge: false,
  });
  return 'created';
};

export const phoneCenter: NotificationCenter = {
  isAllowed: async () => {
    const wasAsked =
      Platform.OS === 'android' && (await createChannel()) === 'existed';
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted || wasAsked || !canAskAgain) return granted;
    const reply = await requestPermissionsAsync({ ios: { allowAlert: true } });
    return reply.granted;
  },

  add: async (id, { weekday, hour, minute }, text) => {
    await scheduleNotificationAsync({
      identifier: id,
      content: { body: text },
      trigger: {
        type: SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL_ID,
        // The library counts from Sunday as 1.
        weekday: ((weekday + 1) % 7) + 1,
        hour,
        minute,
      },
    });
  },

  remove: async (id) => {
    await Promise.all([
      cancelScheduledNotificationAsync(id),
      dismissNotificationAsync(id),
    ]);
  },
};
