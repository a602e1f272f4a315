import type { Settings } from '@/domain/entities';
import { RecordNotFoundError } from '@/domain/errors';
import type { Region } from '@/domain/regions';
import type { Connection } from './createDatabase';
import { settings } from './schema';

export const SETTINGS_ROW_ID = 1;

/** Returns true when the row did not exist, which means that the database is new. */
export async function insertDefaultSettings(
  connection: Connection,
  region: Region,
): Promise<boolean> {
  const insertedRows = await connection
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, region })
    .onConflictDoNothing()
    .returning({ id: settings.id });
  return insertedRows.length > 0;
}

export async function getSettings(connection: Connection): Promise<Settings> {
  const row = await connection.select().from(settings).get();
  if (!row) throw new RecordNotFoundError('settings', String(SETTINGS_ROW_ID));
  return row;
}

export async function updateSettings(
  connection: Connection,
  changes: Partial<Settings>,
): Promise<void> {
  await connection.update(settings).set(changes);
}
