import { eq } from 'drizzle-orm';
import type { MessageTemplateId } from '@/domain/entities';
import type { Connection } from './createDatabase';
import { messageTemplates } from './schema';

export async function getEditedMessageBodies(
  connection: Connection,
): Promise<Partial<Record<MessageTemplateId, string>>> {
  const templates = await connection.select().from(messageTemplates);
  return Object.fromEntries(templates.map(({ id, body }) => [id, body]));
}

/** A null `body` restores the default text. */
export async function replaceMessageBody(
  connection: Connection,
  id: MessageTemplateId,
  body: string | null,
): Promise<void> {
  await connection.delete(messageTemplates).where(eq(messageTemplates.id, id));
  if (body !== null) await connection.insert(messageTemplates).values({ id, body });
}
