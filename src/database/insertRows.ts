import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { ignoreProgress } from '@/domain/progress';
import type { Connection } from './createDatabase';

const BATCH_ROW_COUNT = 1000;

/**
 * Inserts the elements of the JSON array `json`, reading each column from its entry in `paths`.
 * One bound parameter avoids SQLite's limit on variables and drizzle's cost per value.
 */
export async function insertJsonRows(
  connection: Connection,
  table: SQLiteTable,
  json: string,
  paths: string[],
): Promise<void> {
  const columns = Object.values(getTableColumns(table)).map(({ name }) => sql.identifier(name));
  const values = paths.map((path) => sql`value ->> ${path}`);
  await connection.run(
    sql`
    with source as materialized (select jsonb(value) as value from json_each(${json}))
    insert into ${table} (${sql.join(columns, sql`, `)})
    select ${sql.join(values, sql`, `)} from source`,
  );
}

export async function insertRows<Table extends SQLiteTable>(
  connection: Connection,
  table: Table,
  rows: Table['$inferSelect'][],
  reportProgress = ignoreProgress,
): Promise<void> {
  const paths = Object.keys(getTableColumns(table)).map((key) => `$.${key}`);
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    await reportProgress(offset / rows.length);
    await insertJsonRows(
      connection,
      table,
      JSON.stringify(rows.slice(offset, offset + BATCH_ROW_COUNT)),
      paths,
    );
  }
}
