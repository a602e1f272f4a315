import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PickedFile, SharedFile } from '@/dependencies/fileGateway';
import type { LocalNotification } from '@/dependencies/notifier';
import type { SuggestionRequest } from '@/domain/suggestions';

/** The first value of each switch is its default. */
export const DEVICE_SWITCHES = {
  network: ['online', 'offline'],
  notifications: ['granted', 'denied'],
  contacts: ['granted', 'denied', 'blocked', 'limited'],
  camera: ['granted', 'denied'],
  whatsapp: ['installed', 'missing'],
  billing: ['success', 'cancel', 'error'],
  ai: ['success', 'delay', 'timeout', 'error', 'empty', 'unconfigured'],
  storage: ['available', 'full', 'unreadable'],
} as const;

export type DeviceSwitches = {
  [Name in keyof typeof DEVICE_SWITCHES]: (typeof DEVICE_SWITCHES)[Name][number];
};

/** What the fakes have been asked to do. */
interface DeviceEffects {
  openedUrls: string[];
  clipboardText: string | null;
  scheduledNotifications: LocalNotification[];
  sharedFiles: SharedFile[];
  suggestionRequests: SuggestionRequest[];
}

/** What the user does outside the app. */
interface DeviceInputs {
  pickedFile: PickedFile | null;
  tappedNotificationRoute: string | null;
}

export type FakeDevice = StoreApi<DeviceSwitches & DeviceEffects & DeviceInputs>;

/** The state behind every fake. The dev panel and the tests read and set it. */
export function createFakeDevice(switches: Partial<DeviceSwitches> = {}): FakeDevice {
  const defaultSwitches = Object.fromEntries(
    Object.entries(DEVICE_SWITCHES).map(([name, [value]]) => [name, value]),
  ) as DeviceSwitches;
  return createStore<DeviceSwitches & DeviceEffects & DeviceInputs>(() => ({
    ...defaultSwitches,
    ...switches,
    openedUrls: [],
    clipboardText: null,
    scheduledNotifications: [],
    sharedFiles: [],
    suggestionRequests: [],
    pickedFile: null,
    tappedNotificationRoute: null,
  }));
}

export async function recordOpenedUrl(device: FakeDevice, url: string): Promise<void> {
  device.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
}
