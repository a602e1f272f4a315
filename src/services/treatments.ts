import { deleteReminders, listTreatmentReminders } from '@/database/reminders';
import {
  deleteTreatmentRow,
  findTreatment,
  updateOmittedRemindersFlag,
  upsertTreatment,
} from '@/database/treatments';
import type { Medication, Treatment } from '@/domain/entities';
import { RecordNotFoundError } from '@/domain/errors';
import type { WriteContext } from './runWrite';
import { syncTreatmentReminders, type ReminderSyncResult } from './treatmentReminders';

export interface TreatmentInput extends Pick<
  Treatment,
  'petId' | 'diagnosis' | 'startDate' | 'notes'
> {
  /** Absent for a new treatment. */
  id?: string;
  /** `id` is absent for a new medication. */
  medications: (Medication & { id?: string })[];
}

export interface TreatmentResult extends ReminderSyncResult {
  treatmentId: string;
}

export interface TreatmentDeletion {
  treatmentId: string;
  deletesReminders: boolean;
}

export async function saveTreatment(
  context: WriteContext,
  { id, medications, ...fields }: TreatmentInput,
): Promise<TreatmentResult> {
  const { connection, now, createId } = context;
  const storedTreatment = id ? await findTreatment(connection, id) : null;
  const treatment: Treatment = {
    ...(storedTreatment ?? {
      id: createId(),
      suspendedOn: null,
      hasOmittedReminders: false,
      createdAt: now,
    }),
    ...fields,
    medications: medications.map((medication) => ({
      ...medication,
      id: medication.id ?? createId(),
    })),
  };
  await upsertTreatment(connection, treatment);
  const result = await syncTreatmentReminders(context, treatment, storedTreatment);
  await updateOmittedRemindersFlag(connection, treatment.id, result.omittedCount > 0);
  return { treatmentId: treatment.id, ...result };
}

/** Removes the remaining medication reminders. The record and its follow-up stay. */
export async function suspendTreatment(context: WriteContext, treatmentId: string): Promise<void> {
  const storedTreatment = await findTreatment(context.connection, treatmentId);
  if (!storedTreatment) throw new RecordNotFoundError('treatments', treatmentId);
  const treatment = { ...storedTreatment, suspendedOn: context.today };
  await upsertTreatment(context.connection, treatment);
  await syncTreatmentReminders(context, treatment, storedTreatment);
}

export async function deleteTreatment(
  { connection }: WriteContext,
  { treatmentId, deletesReminders }: TreatmentDeletion,
): Promise<void> {
  if (deletesReminders) {
    const reminders = await listTreatmentReminders(connection, treatmentId);
    await deleteReminders(
      connection,
      reminders.map(({ id }) => id),
    );
  }
  await deleteTreatmentRow(connection, treatmentId);
}
