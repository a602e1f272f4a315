import samplePhoto from '@dev/fixtures/samplePhoto.json';
import { createDatabase } from '@/database/createDatabase';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import type { SecureStorage } from '@/dependencies/secureStorage';
import type { SqlDriver } from '@/dependencies/sqlDriver';
import { createFakeBilling } from './fakeBilling';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeContactReader } from './fakeContactReader';
import { createFakeDevice, recordOpenedUrl, type FakeDevice } from './fakeDevice';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeSuggestionClient } from './fakeSuggestionClient';
import { createFaultySqlDriver } from './faultySqlDriver';

export interface FakeDependencies extends ServiceDependencies {
  device: FakeDevice;
  clock: FakeClock;
}

function createMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

/** Fakes for everything except SQLite. They need neither React Native nor a browser. */
export function createFakeDependencies(
  driver: SqlDriver,
  device = createFakeDevice(),
): FakeDependencies {
  return {
    device,
    database: createDatabase(createFaultySqlDriver(driver, device)),
    clock: createFakeClock(),
    createId: () => crypto.randomUUID(),
    notifier: createFakeNotifier(device),
    billing: createFakeBilling(device),
    suggestionClient: createFakeSuggestionClient(device),
    networkMonitor: { isOnline: async () => device.getState().network === 'online' },
    contactReader: createFakeContactReader(device),
    messenger: {
      isWhatsAppInstalled: async () => device.getState().whatsapp === 'installed',
      openUrl: (url) => recordOpenedUrl(device, url),
      copyText: async (clipboardText) => device.setState({ clipboardText }),
    },
    secureStorage: createMemoryStorage(),
    fileGateway: {
      pickFile: async () => device.getState().pickedFile,
      shareFile: async (file) =>
        device.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] })),
      deleteCachedFiles: async () => device.setState({ sharedFiles: [] }),
    },
    // Only a phone can print, so the fake returns the HTML that would be printed.
    pdfRenderer: { renderPdf: async (html) => new TextEncoder().encode(html) },
    photoSource: {
      pickPhoto: async (origin) =>
        origin === 'camera' && device.getState().camera === 'denied'
          ? { status: 'denied' }
          : { status: 'picked', ...samplePhoto },
    },
    systemSettings: {
      getRegionCode: () => 'ES',
      openAppSettings: () => recordOpenedUrl(device, 'settings:app'),
      openExactAlarmSettings: () => recordOpenedUrl(device, 'settings:exact-alarms'),
    },
  };
}
