import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** A column, or the SQL text of a constant expression. Never users' text. */
type JsonFields = Record<string, SQLiteColumn | string>;

export function buildJsonBoolean(condition: string): string {
  return `json(iif(${condition}, 'true', 'false'))`;
}

function buildJsonValue(field: SQLiteColumn | string): string {
  if (typeof field === 'string') return field;
  const name = `"${getTableName(field.table)}"."${field.name}"`;
  if (field.dataType === 'boolean') return buildJsonBoolean(name);
  return field.dataType === 'json' ? `json(${name})` : name;
}

export function buildJsonObject(fields: JsonFields): string {
  return `json_object(${Object.entries(fields)
    .map(([key, field]) => `'${key}', ${buildJsonValue(field)}`)
    .join(', ')})`;
}

/**
 * Selects a wide row as one JSON value. Without a JIT, drizzle takes about ten times as long to
 * build and map the separate columns as `JSON.parse` takes.
 */
export function buildJsonRow<Row>(fields: JsonFields & Record<keyof Row, unknown>): SQL<Row> {
  return sql.raw(buildJsonObject(fields)).mapWith((json): Row => JSON.parse(json)) as SQL<Row>;
}

export function unwrapRows<Row>(results: { row: Row }[]): Row[] {
  return results.map(({ row }) => row);
}
