import { and, eq, notInArray } from 'drizzle-orm';
import type { Treatment } from '@/domain/entities';
import { matchAnyValue } from './conditions';
import type { Connection } from './createDatabase';
import { treatmentMedications, treatments } from './schema';

export async function listTreatmentsById(
  connection: Connection,
  treatmentIds: string[],
): Promise<Treatment[]> {
  const rows = await connection
    .select()
    .from(treatments)
    .where(matchAnyValue(treatments.id, treatmentIds));
  const medications = await connection
    .select()
    .from(treatmentMedications)
    .where(matchAnyValue(treatmentMedications.treatmentId, treatmentIds))
    .orderBy(treatmentMedications.position);
  return rows.map((row) => ({
    ...row,
    medications: medications.filter(({ treatmentId }) => treatmentId === row.id),
  }));
}

export async function findTreatment(
  connection: Connection,
  treatmentId: string,
): Promise<Treatment | null> {
  const [treatment] = await listTreatmentsById(connection, [treatmentId]);
  return treatment ?? null;
}

/** Updates medications in place, so that their reminders keep the link. */
export async function upsertTreatment(
  connection: Connection,
  { medications, ...row }: Treatment,
): Promise<void> {
  await connection
    .insert(treatments)
    .values(row)
    .onConflictDoUpdate({ target: treatments.id, set: row });

  const medicationIds = medications.map(({ id }) => id);
  await connection
    .delete(treatmentMedications)
    .where(
      and(
        eq(treatmentMedications.treatmentId, row.id),
        notInArray(treatmentMedications.id, medicationIds),
      ),
    );
  for (const [position, medication] of medications.entries()) {
    const medicationRow = { ...medication, position, treatmentId: row.id };
    await connection
      .insert(treatmentMedications)
      .values(medicationRow)
      .onConflictDoUpdate({ target: treatmentMedications.id, set: medicationRow });
  }
}

export async function deleteTreatmentRow(
  connection: Connection,
  treatmentId: string,
): Promise<void> {
  await connection.delete(treatments).where(eq(treatments.id, treatmentId));
}

export async function updateOmittedRemindersFlag(
  connection: Connection,
  treatmentId: string,
  hasOmittedReminders: boolean,
): Promise<void> {
  await connection
    .update(treatments)
    .set({ hasOmittedReminders })
    .where(eq(treatments.id, treatmentId));
}
