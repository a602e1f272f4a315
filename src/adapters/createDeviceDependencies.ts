import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createDatabase } from '@/database/createDatabase';
import type { AppDependencies } from '@/dependencies/appDependencies';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { deviceContactReader } from './deviceContactReader';
import { deviceFileGateway } from './deviceFileGateway';
import { deviceMessenger } from './deviceMessenger';
import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';
import { createDeviceNotifier } from './deviceNotifier';
import { devicePdfRenderer } from './devicePdfRenderer';
import { devicePhotoSource } from './devicePhotoSource';
import { deviceSecureStorage } from './deviceSecureStorage';
import { createDeviceSystemSettings } from './deviceSystemSettings';
import { createExpoSqlDriver } from './expoSqlDriver';
import { createHttpSuggestionClient } from './httpSuggestionClient';
import { IosDateTimePicker } from './IosDateTimePicker';
import { unreachableBilling } from './unreachableBilling';

export function createDeviceDependencies(): AppDependencies {
  return {
    database: createDatabase(createExpoSqlDriver('trufa.db')),
    clock: { getCurrentDate: () => new Date() },
    createId: randomUUID,
    notifier: createDeviceNotifier(),
    billing: unreachableBilling,
    suggestionClient: createHttpSuggestionClient(process.env.EXPO_PUBLIC_API_URL),
    networkMonitor: createDeviceNetworkMonitor(),
    contactReader: deviceContactReader,
    messenger: deviceMessenger,
    secureStorage: deviceSecureStorage,
    fileGateway: deviceFileGateway,
    pdfRenderer: devicePdfRenderer,
    photoSource: devicePhotoSource,
    systemSettings: createDeviceSystemSettings(),
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
