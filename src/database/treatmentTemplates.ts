import { eq } from 'drizzle-orm';
import type { TreatmentTemplate } from '@/domain/entities';
import { buildSortKey } from '@/domain/text';
import type { Connection } from './createDatabase';
import { treatmentTemplates } from './schema';

export function listTreatmentTemplates(connection: Connection): Promise<TreatmentTemplate[]> {
  return connection.select().from(treatmentTemplates).orderBy(treatmentTemplates.sortKey);
}

export async function findTreatmentTemplate(
  connection: Connection,
  templateId: string,
): Promise<TreatmentTemplate | null> {
  return (
    (await connection
      .select()
      .from(treatmentTemplates)
      .where(eq(treatmentTemplates.id, templateId))
      .get()) ?? null
  );
}

export async function upsertTreatmentTemplate(
  connection: Connection,
  template: TreatmentTemplate,
): Promise<void> {
  const row = { ...template, sortKey: buildSortKey(template.name) };
  await connection
    .insert(treatmentTemplates)
    .values(row)
    .onConflictDoUpdate({ target: treatmentTemplates.id, set: row });
}

export async function deleteTreatmentTemplate(
  connection: Connection,
  templateId: string,
): Promise<void> {
  await connection.delete(treatmentTemplates).where(eq(treatmentTemplates.id, templateId));
}
