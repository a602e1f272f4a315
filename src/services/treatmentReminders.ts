import {
  deleteReminders,
  insertReminders,
  listTreatmentReminders,
  updateReminder,
} from '@/database/reminders';
import type { Reminder, Treatment } from '@/domain/entities';
import { getFollowUpDate, listMedicationDays } from '@/domain/treatments';
import { t } from '@/i18n';
import { describeMedication } from '@/i18n/descriptions';
import { getRemainingQuota } from './planLimits';
import type { WriteContext } from './runWrite';

type PlannedReminder = Pick<
  Reminder,
  'type' | 'title' | 'dueDate' | 'sourceMedicationId' | 'treatmentDayIndex' | 'isRestDay'
>;

export interface ReminderSyncResult {
  createdCount: number;
  /** Reminders that the Free limit left out. */
  omittedCount: number;
}

/** Identifies a reminder within its treatment across edits. The follow-up has neither value. */
function getReminderKey({ sourceMedicationId, treatmentDayIndex }: PlannedReminder): string {
  return `${sourceMedicationId}:${treatmentDayIndex}`;
}

/** Keyed by `getReminderKey`, in date order. */
function planReminders(treatment: Treatment): Map<string, PlannedReminder> {
  const medications = treatment.suspendedOn ? [] : treatment.medications;
  const doses = medications.flatMap((medication) => {
    const title = describeMedication(medication);
    return listMedicationDays(medication, treatment.startDate).map(
      ({ dayIndex, date, isRestDay }) => ({
        type: 'medication' as const,
        title,
        dueDate: date,
        sourceMedicationId: medication.id,
        treatmentDayIndex: dayIndex,
        isRestDay,
      }),
    );
  });
  doses.sort((first, second) => first.treatmentDayIndex - second.treatmentDayIndex);

  const followUp: PlannedReminder = {
    type: 'followUp',
    title: t('treatments.followUpTitle', { diagnosis: treatment.diagnosis }),
    dueDate: getFollowUpDate(treatment),
    sourceMedicationId: null,
    treatmentDayIndex: null,
    isRestDay: false,
  };
  return new Map([...doses, followUp].map((reminder) => [getReminderKey(reminder), reminder]));
}

/** Only the values that the edit changed, so that the user's own edits of a reminder survive. */
function getPlanChanges(
  planned: PlannedReminder,
  previous: PlannedReminder | undefined,
): Partial<Reminder> {
  const changes: Partial<Reminder> = {};
  if (planned.title !== previous?.title) changes.title = planned.title;
  if (planned.dueDate !== previous?.dueDate) changes.dueDate = planned.dueDate;
  if (planned.isRestDay !== previous?.isRestDay) changes.isRestDay = planned.isRestDay;
  return changes;
}

/** Makes the active reminders match `treatment`, and keeps the done ones. */
export async function syncTreatmentReminders(
  context: WriteContext,
  treatment: Treatment,
  previousTreatment: Treatment | null,
): Promise<ReminderSyncResult> {
  const { connection, today, createId } = context;
  const plan = planReminders(treatment);
  const previousPlan = previousTreatment && planReminders(previousTreatment);
  const storedReminders = await listTreatmentReminders(connection, treatment.id);

  const obsoleteIds: string[] = [];
  for (const reminder of storedReminders.filter(({ status }) => status === 'active')) {
    const key = getReminderKey(reminder);
    const planned = plan.get(key);
    if (!planned) {
      obsoleteIds.push(reminder.id);
      continue;
    }
    const changes = getPlanChanges(planned, previousPlan?.get(key));
    if (Object.keys(changes).length > 0) await updateReminder(connection, reminder.id, changes);
  }
  await deleteReminders(connection, obsoleteIds);
  if (treatment.suspendedOn) return { createdCount: 0, omittedCount: 0 };

  // A reminder that the user deleted stays deleted. One that the limit left out returns unless past.
  const storedKeys = new Set(storedReminders.map(getReminderKey));
  const missingReminders = [...plan].filter(
    ([key, { dueDate }]) =>
      !storedKeys.has(key) &&
      (!previousPlan?.has(key) || (treatment.hasOmittedReminders && dueDate >= today)),
  );
  const createdReminders = missingReminders.slice(0, await getRemainingQuota(context, 'reminders'));
  await insertReminders(
    connection,
    createdReminders.map(([, planned]) => ({
      ...planned,
      id: createId(),
      petId: treatment.petId,
      sourceTreatmentId: treatment.id,
    })),
  );
  return {
    createdCount: createdReminders.length,
    omittedCount: missingReminders.length - createdReminders.length,
  };
}
