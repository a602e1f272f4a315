import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The snapshot of what the last restore replaced. It is the one table that a backup leaves out. */
export const replacedEntries = sqliteTable('replaced_entries', {
  name: text('name').primaryKey(),
  content: text('content').notNull(),
});
