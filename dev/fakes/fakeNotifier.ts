import type { LocalNotification, Notifier } from '@/dependencies/notifier';
import type { PermissionState } from '@/dependencies/permission';
import type { FakeDevice } from './fakeDevice';

export function createFakeNotifier(device: FakeDevice): Notifier {
  async function getPermission(): Promise<PermissionState> {
    return device.getState().notifications;
  }

  function listOtherNotifications(notificationId: string): LocalNotification[] {
    return device.getState().scheduledNotifications.filter(({ id }) => id !== notificationId);
  }

  return {
    getPermission,
    requestPermission: getPermission,
    async schedule(notification) {
      if ((await getPermission()) !== 'granted') return;
      device.setState({
        scheduledNotifications: [...listOtherNotifications(notification.id), notification],
      });
    },
    listScheduledIds: async () => device.getState().scheduledNotifications.map(({ id }) => id),
    cancel: async (notificationId) =>
      device.setState({ scheduledNotifications: listOtherNotifications(notificationId) }),
    cancelAll: async () => device.setState({ scheduledNotifications: [] }),
    subscribeToTaps(listener) {
      function deliverTap(): void {
        const route = device.getState().tappedNotificationRoute;
        if (!route) return;
        device.setState({ tappedNotificationRoute: null });
        listener(route);
      }
      deliverTap();
      return device.subscribe(deliverTap);
    },
  };
}
