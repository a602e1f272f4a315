import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { ignoreProgress } from '@/domain/progress';
import type { Connection } from './createDatabase';
import { insertJsonRows } from './insertRows';
import {
  appointments,
  careRecords,
  messageTemplates,
  owners,
  petPhotos,
  pets,
  reminders,
  settings,
  treatmentMedications,
  treatments,
  treatmentTemplates,
  weightMeasurements,
} from './schema';

/** Each table comes after the tables that it references. */
export const BACKUP_TABLES: SQLiteTable[] = [
  settings,
  messageTemplates,
  treatmentTemplates,
  owners,
  pets,
  petPhotos,
  appointments,
  weightMeasurements,
  treatments,
  treatmentMedications,
  reminders,
  careRecords,
];

interface RowChunk {
  /** A JSON array of rows, each an array of column values. */
  json: string;
  rowCount: number;
  lastRowId: number;
}

const CHUNK_ROW_COUNT = 1000;
const PHOTO_CHUNK_ROW_COUNT = 25;
const DELETE_BATCH_ROW_COUNT = 10_000;

export function getColumnNames(table: SQLiteTable): string[] {
  return Object.values(getTableColumns(table)).map(({ name }) => name);
}

/** SQLite writes the JSON, which is several times faster than building it in JavaScript. */
export async function readRowChunk(
  connection: Connection,
  table: SQLiteTable,
  afterRowId: number,
): Promise<RowChunk> {
  const columns = sql.join(getColumnNames(table).map(sql.identifier), sql`, `);
  const limit = table === petPhotos ? PHOTO_CHUNK_ROW_COUNT : CHUNK_ROW_COUNT;
  const [json, rowCount, lastRowId] = await connection.get<[string, number, number]>(sql`
    select json_group_array(json_array(${columns})), count(*), max(row_id)
    from (select rowid as row_id, * from ${table} where rowid > ${afterRowId} order by rowid limit ${limit})`);
  return { json, rowCount, lastRowId };
}

export function insertRowChunk(
  connection: Connection,
  table: SQLiteTable,
  json: string,
): Promise<void> {
  return insertJsonRows(
    connection,
    table,
    json,
    getColumnNames(table).map((_, index) => `$[${index}]`),
  );
}

export async function deleteAllRows(
  connection: Connection,
  reportProgress = ignoreProgress,
): Promise<void> {
  for (const [tableIndex, table] of BACKUP_TABLES.toReversed().entries()) {
    // In batches, because one statement would stall the progress for seconds on a large table.
    const rowCount = await connection.$count(table);
    for (let deletedCount = 0; deletedCount < rowCount; deletedCount += DELETE_BATCH_ROW_COUNT) {
      await reportProgress((tableIndex + deletedCount / rowCount) / BACKUP_TABLES.length);
      await connection
        .delete(table)
        .where(
          sql`rowid in (select rowid from ${table} order by rowid limit ${DELETE_BATCH_ROW_COUNT})`,
        );
    }
  }
}
