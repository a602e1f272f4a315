import { eq } from 'drizzle-orm';
import type { Connection } from './createDatabase';
import { replacedEntries } from './schema';

export async function findReplacedEntry(
  connection: Connection,
  name: string,
): Promise<string | null> {
  const entry = await connection
    .select()
    .from(replacedEntries)
    .where(eq(replacedEntries.name, name))
    .get();
  return entry?.content ?? null;
}

export async function getReplacedSnapshot(connection: Connection): Promise<Map<string, string>> {
  const entries = await connection.select().from(replacedEntries);
  return new Map(entries.map(({ name, content }) => [name, content]));
}

export async function deleteReplacedSnapshot(connection: Connection): Promise<void> {
  await connection.delete(replacedEntries);
}

export async function storeReplacedSnapshot(
  connection: Connection,
  snapshot: Map<string, string>,
): Promise<void> {
  await deleteReplacedSnapshot(connection);
  for (const [name, content] of snapshot)
    await connection.insert(replacedEntries).values({ name, content });
}
