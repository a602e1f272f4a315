import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { DateRange } from '@/domain/dates';
import { splitSearchTerms } from '@/domain/text';

/** Matches rows that contain every term of `query`. `instr` has no wildcards to escape. */
export function matchSearchTerms(searchTextColumn: SQLiteColumn, query: string): SQL | undefined {
  return and(
    ...splitSearchTerms(query).map((term) => sql`instr(${searchTextColumn}, ${term}) > 0`),
  );
}

/** Excludes deceased pets without a join: SQLite evaluates the short list of their ids once. */
export function matchLivingPet(petIdColumn: SQLiteColumn): SQL {
  return sql`${petIdColumn} not in (select id from pets where deceased_on is not null)`;
}

export function matchDateRange(column: SQLiteColumn, range: DateRange): SQL {
  return sql`(${column} >= ${range.start} and ${column} < ${range.end})`;
}

export function countMatchingRows(condition: SQL | undefined): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}

/** Unlike `inArray`, binds one parameter however many `values` there are. */
export function matchAnyValue(column: SQLiteColumn | SQL, values: unknown[]): SQL {
  return sql`(${column} in (select value from json_each(${JSON.stringify(values)})))`;
}
