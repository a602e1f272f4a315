import { openDatabaseAsync } from 'expo-sqlite';
import { createExpoSqlDriver } from './expoSqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockStatement(overrides = {}) {
  const statement = {
    executeForRawResultAsync: async () => ({ getAllAsync: async () => [[1]] }),
    finalizeAsync: jest.fn(async () => undefined),
    ...overrides,
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return statement;
}

it('finalizes each statement', async () => {
  const statement = mockStatement();

  await createExpoSqlDriver('test.db').executeStatement('select 1', []);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('reports the error of the statement, not that of finalizeAsync', async () => {
  mockStatement({
    executeForRawResultAsync: () => Promise.reject(new Error('disk is full')),
    finalizeAsync: () => Promise.reject(new Error('finalize failed')),
  });

  await expect(createExpoSqlDriver('test.db').executeStatement('commit', [])).rejects.toThrow(
    'disk is full',
  );
});

it('opens the file again after a failed open', async () => {
  mockStatement();
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open'));
  const driver = createExpoSqlDriver('test.db');
  await Promise.allSettled([driver.executeStatement('select 1', [])]);

  expect(await driver.executeStatement('select 1', [])).toEqual([[1]]);
});
