import { createDeviceDependencies } from '@/adapters/createDeviceDependencies';
import { createExpoSqlDriver } from '@/adapters/expoSqlDriver';
import { DEV_DATABASE_NAME, type DevHost } from '@dev/devHost';
import { createFakeDependencies } from '@dev/fakes/createFakeDependencies';
import { PhoneLayout } from './PhoneLayout';

/** The phone's adapters, with a fake store and assistant. Its data never mixes with a real install's. */
export function createPhoneHost(): DevHost {
  const adapters = createDeviceDependencies();
  const { secureStorage } = adapters;
  const { device, database, clock, billing, suggestionClient } = createFakeDependencies(
    createExpoSqlDriver(DEV_DATABASE_NAME),
  );

  return {
    dependencies: {
      ...adapters,
      device,
      database,
      clock,
      billing,
      suggestionClient,
      secureStorage: {
        getItem: (key) => secureStorage.getItem(`dev.${key}`),
        setItem: (key, value) => secureStorage.setItem(`dev.${key}`, value),
      },
    },
    initialOptions: {},
    switchNames: ['billing', 'ai', 'storage'],
    Layout: PhoneLayout,
  };
}
