import { getTableName } from 'drizzle-orm';
import { BACKUP_TABLES, getColumnNames, readRowChunk } from '@/database/backupTables';
import type { ReportProgress } from '@/domain/progress';
import type { WriteContext } from '@/services/runWrite';
import { useEntitlementStore } from '@/stores/entitlementStore';
import {
  BACKUP_FORMAT_VERSION,
  getEntryName,
  MANIFEST_ENTRY_NAME,
  type Manifest,
  type Snapshot,
} from './manifest';

/** The caller holds the connection throughout, so no write can come between two tables. */
export async function createSnapshot(
  { connection, now }: WriteContext,
  reportProgress: ReportProgress,
): Promise<Snapshot> {
  const snapshot: Snapshot = new Map();
  const trialStart = useEntitlementStore.getState().entitlement?.trialStart ?? null;
  const manifest: Manifest = {
    app: 'trufa',
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: now,
    trialStart,
    tables: {},
  };

  for (const [tableIndex, table] of BACKUP_TABLES.entries()) {
    const tableName = getTableName(table);
    const description = { columns: getColumnNames(table), rowCount: 0, entryCount: 0 };
    let chunk = await readRowChunk(connection, table, 0);
    while (chunk.rowCount > 0) {
      snapshot.set(getEntryName(tableName, description.entryCount), chunk.json);
      description.rowCount += chunk.rowCount;
      description.entryCount += 1;
      await reportProgress(tableIndex / BACKUP_TABLES.length);
      chunk = await readRowChunk(connection, table, chunk.lastRowId);
    }
    manifest.tables[tableName] = description;
  }
  return snapshot.set(MANIFEST_ENTRY_NAME, JSON.stringify(manifest, null, 2));
}
