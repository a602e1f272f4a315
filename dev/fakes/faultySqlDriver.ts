import type { SqlDriver } from '@/dependencies/sqlDriver';
import type { FakeDevice } from './fakeDevice';

/** Makes `driver` fail as the `storage` switch says, to show the error states. */
export function createFaultySqlDriver(driver: SqlDriver, device: FakeDevice): SqlDriver {
  let hasPendingWrite = false;

  return {
    async executeStatement(statement, parameters) {
      const { storage } = device.getState();
      if (storage === 'unreadable') throw new Error('disk I/O error');
      if (statement.startsWith('begin')) hasPendingWrite = false;
      if (/^(insert|update|delete)/.test(statement)) hasPendingWrite = true;
      if (storage === 'full' && statement === 'commit' && hasPendingWrite)
        throw new Error('database or disk is full');
      return driver.executeStatement(statement, parameters);
    },
  };
}
