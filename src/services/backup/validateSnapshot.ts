import { getTableName } from 'drizzle-orm';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { BACKUP_TABLES, getColumnNames } from '@/database/backupTables';
import { settings } from '@/database/schema';
import { FileRejectedError } from '@/domain/errors';
import type { ReportProgress } from '@/domain/progress';
import { buildColumnCheck } from './columnChecks';
import {
  getEntryName,
  MANIFEST_ENTRY_NAME,
  parseEntry,
  parseManifest,
  type Manifest,
  type Snapshot,
} from './manifest';

export interface ValidatedBackup {
  manifest: Manifest;
  /** In insertion order. */
  chunks: { table: SQLiteTable; json: string }[];
}

/** The primary keys of each table that has been read. */
type KeysByTable = Map<SQLiteTable, Set<unknown>>;

interface TableValidator {
  validateRow(row: unknown): void;
  /** Runs after the last row, because a row can reference a later one of its own table. */
  validateReferences(): void;
}

function createTableValidator(table: SQLiteTable, keysByTable: KeysByTable): TableValidator {
  const { name, columns, foreignKeys, indexes } = getTableConfig(table);
  const getColumnIndex = (column: unknown): number =>
    columns.findIndex((candidate) => candidate === column);

  const columnChecks = columns.map(buildColumnCheck);
  const primaryKeyIndex = columns.findIndex((column) => column.primary);
  const primaryKeys = new Set<unknown>();
  keysByTable.set(table, primaryKeys);
  const uniqueKeys = indexes
    .filter(({ config }) => config.unique)
    .map(({ config }) => ({
      columnIndexes: config.columns.map(getColumnIndex),
      values: new Set<unknown>(),
    }));
  const references = foreignKeys
    .map((foreignKey) => foreignKey.reference())
    .map(({ columns: [column], foreignTable }) => ({
      columnIndex: getColumnIndex(column),
      foreignTable,
      values: new Set<unknown>(),
    }));

  function addUniqueValue(values: Set<unknown>, value: unknown): void {
    if (values.has(value)) throw new FileRejectedError('invalidRow', `${name} has a duplicate key`);
    values.add(value);
  }

  return {
    validateRow(row) {
      if (
        !Array.isArray(row) ||
        row.length !== columns.length ||
        !columnChecks.every((isValid, index) => isValid(row[index]))
      ) {
        throw new FileRejectedError(
          'invalidRow',
          `${name} row ${primaryKeys.size} has an invalid value`,
        );
      }
      addUniqueValue(primaryKeys, row[primaryKeyIndex]);
      for (const { columnIndexes, values } of uniqueKeys)
        addUniqueValue(values, columnIndexes.map((index) => row[index]).join());
      for (const { columnIndex, values } of references) values.add(row[columnIndex]);
    },
    validateReferences() {
      for (const { foreignTable, values } of references) {
        if (
          [...values].some((value) => value !== null && !keysByTable.get(foreignTable)?.has(value))
        ) {
          throw new FileRejectedError(
            'danglingReference',
            `${name} references a missing row of ${getTableName(foreignTable)}`,
          );
        }
      }
    },
  };
}

/** Checks every row and reference, without touching the database. */
export async function validateSnapshot(
  snapshot: Snapshot,
  reportProgress: ReportProgress,
): Promise<ValidatedBackup> {
  const manifest = parseManifest(snapshot.get(MANIFEST_ENTRY_NAME));
  const chunks: ValidatedBackup['chunks'] = [];
  const keysByTable: KeysByTable = new Map();

  for (const table of BACKUP_TABLES) {
    const tableName = getTableName(table);
    const description = manifest.tables[tableName];
    if (description?.columns.join() !== getColumnNames(table).join()) {
      throw new FileRejectedError('corruptBackup', `manifest lists other columns for ${tableName}`);
    }

    const validator = createTableValidator(table, keysByTable);
    for (let entryIndex = 0; entryIndex < description.entryCount; entryIndex += 1) {
      await reportProgress(chunks.length / snapshot.size);
      const entryName = getEntryName(tableName, entryIndex);
      const json = snapshot.get(entryName) ?? '';
      const rows = parseEntry(json, entryName);
      if (!Array.isArray(rows))
        throw new FileRejectedError('corruptBackup', `entry ${entryName} is not an array`);
      rows.forEach(validator.validateRow);
      chunks.push({ table, json });
    }
    validator.validateReferences();

    const expectedRowCount = table === settings ? 1 : description.rowCount;
    if (keysByTable.get(table)?.size !== expectedRowCount) {
      throw new FileRejectedError(
        'corruptBackup',
        `${tableName} does not have ${expectedRowCount} rows`,
      );
    }
  }
  return { manifest, chunks };
}
