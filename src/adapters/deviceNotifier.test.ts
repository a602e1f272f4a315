import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const NOTIFICATION = {
  id: 'summary:2027-03-28',
  channel: 'summary',
  triggerAt: '2027-03-28T08:00',
  title: 'Título',
  body: 'Texto',
  route: '/reminders',
};

beforeEach(() => jest.clearAllMocks());

it('schedules a DATE trigger at the local time, under its own id', async () => {
  await createDeviceNotifier().schedule(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: 'summary:2027-03-28',
      trigger: { type: 'date', date: new Date('2027-03-28T08:00+02:00'), channelId: 'summary' },
    }),
  );
});

it('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await createDeviceNotifier().schedule(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it.each([
  [true, 'denied'],
  [false, 'blocked'],
])('reads a refusal with canAskAgain %s as %s', async (canAskAgain, expectedState) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });

  expect(await createDeviceNotifier().getPermission()).toBe(expectedState);
});

it('has created the Spanish channels on Android when it asks for permission', async () => {
  let channelNames;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelNames = Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
    return { granted: true };
  });

  await createDeviceNotifier().requestPermission();

  expect(channelNames).toEqual(
    Platform.OS === 'android' ? ['Resumen diario', 'Avisos de citas'] : [],
  );
});

it('shows a notification that fires in the foreground', async () => {
  createDeviceNotifier();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { route: '/reminders' } } } },
  });
  const listener = jest.fn();

  createDeviceNotifier().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/reminders');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
