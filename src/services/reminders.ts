import {
  deleteCareRecordRow,
  findCareRecordOnDate,
  upsertCareRecord,
} from '@/database/careRecords';
import {
  findReminder,
  insertReminders,
  updateReminder,
  updateTreatmentReminders,
} from '@/database/reminders';
import type { LocalDate } from '@/domain/dates';
import type { Reminder } from '@/domain/entities';
import { calculateNextDueDate, getSectionRange, isCareType } from '@/domain/reminders';
import { assertQuotaAvailable } from './planLimits';
import type { WriteContext } from './runWrite';

export interface ReminderInput extends Pick<
  Reminder,
  'petId' | 'type' | 'title' | 'dueDate' | 'intervalDays'
> {
  /** Absent for a new reminder. */
  id?: string;
}

/** What `undoCompletion` needs. */
export interface Completion {
  previousReminder: Reminder;
  nextDueDate: LocalDate | null;
  createdCareRecordId: string | null;
}

/** Returns the reminder's id. */
export async function saveReminder(
  context: WriteContext,
  { id, ...fields }: ReminderInput,
): Promise<string> {
  if (id) {
    await updateReminder(context.connection, id, fields);
    return id;
  }
  await assertQuotaAvailable(context, 'reminders');
  const reminderId = context.createId();
  await insertReminders(context.connection, [{ ...fields, id: reminderId }]);
  return reminderId;
}

/** Returns null when the reminder's type leaves no record, or today's record already exists. */
async function createCareRecord(
  { connection, today, createId }: WriteContext,
  reminder: Reminder,
  nextDueDate: LocalDate | null,
): Promise<string | null> {
  const { petId, type, title } = reminder;
  if (!isCareType(type) || (await findCareRecordOnDate(connection, { petId, type, title }, today)))
    return null;

  const id = createId();
  await upsertCareRecord(connection, {
    id,
    petId,
    type,
    title,
    performedOn: today,
    lotNumber: null,
    nextDueDate,
    reminderId: reminder.id,
    previousDueDate: reminder.dueDate,
    previousIntervalDays: reminder.intervalDays,
    appointmentId: null,
  });
  return id;
}

async function isAlreadyRecordedToday(
  { connection, today }: WriteContext,
  { petId, type, title, dueDate, id }: Reminder,
): Promise<boolean> {
  const record = isCareType(type)
    ? await findCareRecordOnDate(connection, { petId, type, title }, today)
    : null;
  return record?.reminderId === id && record.nextDueDate === dueDate;
}

/**
 * Returns null for a repeat, which would skip a whole interval: `dueDate` is no longer the one that
 * the user saw, or today's record has already moved the reminder.
 */
export async function completeReminder(
  context: WriteContext,
  { id, dueDate }: Pick<Reminder, 'id' | 'dueDate'>,
): Promise<Completion | null> {
  const { connection, now, today } = context;
  const reminder = await findReminder(connection, id);
  if (reminder?.status !== 'active' || reminder.dueDate !== dueDate) return null;

  if (await isAlreadyRecordedToday(context, reminder)) return null;

  const nextDueDate = reminder.intervalDays > 0 ? calculateNextDueDate(reminder, today) : null;
  await updateReminder(connection, id, {
    completedAt: now,
    ...(nextDueDate ? { dueDate: nextDueDate } : { status: 'done' }),
  });
  const createdCareRecordId = await createCareRecord(context, reminder, nextDueDate);
  return { previousReminder: reminder, nextDueDate, createdCareRecordId };
}

export async function undoCompletion(
  { connection }: WriteContext,
  { previousReminder, createdCareRecordId }: Completion,
): Promise<void> {
  const { id, dueDate, status, completedAt } = previousReminder;
  await updateReminder(connection, id, { dueDate, status, completedAt });
  if (createdCareRecordId) await deleteCareRecordRow(connection, createdCareRecordId);
}

/** Returns the ids of the reminders that it completed. A treatment's reminders never repeat. */
export function completeOverdueTreatmentReminders(
  { connection, now, today }: WriteContext,
  treatmentId: string,
): Promise<string[]> {
  return updateTreatmentReminders(connection, treatmentId, getSectionRange('overdue', today), {
    status: 'done',
    completedAt: now,
  });
}
