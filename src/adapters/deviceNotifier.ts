import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, Notifier } from '@/dependencies/notifier';
import type { PermissionState } from '@/dependencies/permission';
import { parseLocalDate } from '@/domain/dates';
import { t } from '@/i18n';
import { toPermissionState } from './permissionState';

const CHANNELS: LocalNotification['channel'][] = ['summary', 'appointments'];

/** Android 13 shows its permission prompt only after a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channel of CHANNELS) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: t(`notifications.channels.${channel}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermission(): Promise<PermissionState> {
  return toPermissionState(await Notifications.getPermissionsAsync());
}

function subscribeToTaps(listener: (route: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const route = response?.notification.request.content.data?.route;
    if (typeof route !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(route);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that fires in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let hasChannels = false;
  async function ensureChannels(): Promise<void> {
    if (!hasChannels) await createChannels();
    hasChannels = true;
  }

  return {
    getPermission,
    async requestPermission() {
      await ensureChannels();
      return toPermissionState(await Notifications.requestPermissionsAsync());
    },
    async schedule({ id, channel, triggerAt, title, body, route }) {
      if ((await getPermission()) !== 'granted') return;
      await ensureChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { route } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: parseLocalDate(triggerAt),
          channelId: channel,
        },
      });
    },
    listScheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    subscribeToTaps,
  };
}
