import { getTableName } from 'drizzle-orm';
import { deleteAllRows, insertRowChunk } from '@/database/backupTables';
import { getReplacedSnapshot, storeReplacedSnapshot } from '@/database/replacedSnapshot';
import { appointments, owners, pets, reminders, treatments } from '@/database/schema';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import type { PickedFile } from '@/dependencies/fileGateway';
import { scaleProgress, type ReportProgress } from '@/domain/progress';
import { mergeTrialStart } from '@/services/entitlement';
import { logError } from '@/services/logError';
import { runWrite, type WriteContext } from '@/services/runWrite';
import { assertBackupSize, unpackSnapshot } from './archive';
import { createSnapshot } from './createSnapshot';
import type { Snapshot } from './manifest';
import { validateSnapshot, type ValidatedBackup } from './validateSnapshot';

const COMPARED_TABLES = [owners, pets, appointments, reminders, treatments];

export interface RestorePreview {
  backup: ValidatedBackup;
  counts: {
    tableName: 'owners' | 'pets' | 'appointments' | 'reminders' | 'treatments';
    currentCount: number;
    backupCount: number;
  }[];
}

export interface RestoreRequest {
  backup: ValidatedBackup;
  reportProgress: ReportProgress;
}

async function buildPreview(
  { database }: ServiceDependencies,
  snapshot: Snapshot,
  reportProgress: ReportProgress,
): Promise<RestorePreview> {
  const backup = await validateSnapshot(snapshot, reportProgress);
  const counts = await Promise.all(
    COMPARED_TABLES.map(async (table) => {
      const tableName = getTableName(table);
      return {
        tableName,
        currentCount: await database.runQuery((connection) => connection.$count(table)),
        backupCount: backup.manifest.tables[tableName]?.rowCount ?? 0,
      };
    }),
  );
  return { backup, counts };
}

/** Validates the whole file and changes nothing. Rejects with a `FileRejectedError`. */
export async function inspectBackupFile(
  dependencies: ServiceDependencies,
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<RestorePreview> {
  assertBackupSize(file.byteCount, 'backupTooLarge');
  const snapshot = await unpackSnapshot(
    await file.readBytes(),
    scaleProgress(reportProgress, 0, 0.5),
  );
  return buildPreview(dependencies, snapshot, scaleProgress(reportProgress, 0.5, 1));
}

export async function inspectReplacedData(
  dependencies: ServiceDependencies,
  reportProgress: ReportProgress,
): Promise<RestorePreview> {
  return buildPreview(
    dependencies,
    await dependencies.database.runQuery(getReplacedSnapshot),
    reportProgress,
  );
}

async function replaceAllRows(
  context: WriteContext,
  { backup, reportProgress }: RestoreRequest,
): Promise<void> {
  const { connection } = context;
  await storeReplacedSnapshot(
    connection,
    await createSnapshot(context, scaleProgress(reportProgress, 0, 0.2)),
  );
  await deleteAllRows(connection, scaleProgress(reportProgress, 0.2, 0.4));

  // An appointment can reference one in a later chunk. SQLite resets this pragma at commit.
  await connection.run('pragma defer_foreign_keys = on');
  const reportInsertion = scaleProgress(reportProgress, 0.4, 1);
  for (const [chunkIndex, { table, json }] of backup.chunks.entries()) {
    await reportInsertion(chunkIndex / backup.chunks.length);
    await insertRowChunk(connection, table, json);
  }
}

/** Keeps a copy of the current data and replaces it, all in one transaction. */
export async function restoreBackup(
  dependencies: ServiceDependencies,
  request: RestoreRequest,
): Promise<void> {
  await runWrite(dependencies, replaceAllRows, request);
  const { trialStart } = request.backup.manifest;
  if (trialStart)
    await mergeTrialStart(dependencies, trialStart).catch((error) =>
      logError('mergeTrialStart', error),
    );
}
