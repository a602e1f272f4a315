import { desc, eq, sql } from 'drizzle-orm';
import type { WeightMeasurement } from '@/domain/entities';
import type { Connection } from './createDatabase';
import type { Page } from './paging';
import { weightMeasurements } from './schema';

export async function upsertWeightMeasurement(
  connection: Connection,
  measurement: WeightMeasurement,
): Promise<void> {
  await connection
    .insert(weightMeasurements)
    .values(measurement)
    .onConflictDoUpdate({ target: weightMeasurements.id, set: measurement });
}

/** Newest first. */
export function listWeightMeasurements(
  connection: Connection,
  petId: string,
  page: Page,
): Promise<WeightMeasurement[]> {
  return connection
    .select()
    .from(weightMeasurements)
    .where(eq(weightMeasurements.petId, petId))
    .orderBy(desc(weightMeasurements.measuredOn), sql`rowid desc`)
    .limit(page.limit)
    .offset(page.offset);
}

export async function findAppointmentWeight(
  connection: Connection,
  appointmentId: string,
): Promise<WeightMeasurement | null> {
  return (
    (await connection
      .select()
      .from(weightMeasurements)
      .where(eq(weightMeasurements.appointmentId, appointmentId))
      .get()) ?? null
  );
}

export async function deleteWeightMeasurement(
  connection: Connection,
  measurementId: string,
): Promise<void> {
  await connection.delete(weightMeasurements).where(eq(weightMeasurements.id, measurementId));
}
