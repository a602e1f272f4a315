import {
  deleteCareRecordRow,
  findCareRecord,
  findCareRecordOnDate,
  findLatestCareRecord,
  upsertCareRecord,
} from '@/database/careRecords';
import {
  deleteReminders,
  findReminder,
  insertReminders,
  listActiveRemindersOfType,
  updateReminder,
} from '@/database/reminders';
import { addDaysToLocalDate } from '@/domain/dates';
import type { CareRecord } from '@/domain/entities';
import { foldText } from '@/domain/text';
import { getRemainingQuota } from './planLimits';
import type { WriteContext } from './runWrite';

export interface CareInput extends Pick<
  CareRecord,
  'petId' | 'type' | 'title' | 'performedOn' | 'lotNumber'
> {
  /** Absent for a new record. */
  id?: string;
  /** Days from `performedOn` to the next dose, or 0 for none. */
  intervalDays: number;
  appointmentId?: string;
}

export interface CareResult {
  /** The record was saved, but the Free limit left it without a reminder. */
  isReminderBlocked: boolean;
}

type ReminderLink = Pick<CareRecord, 'reminderId' | 'previousDueDate' | 'previousIntervalDays'>;

const NO_REMINDER_LINK: ReminderLink = {
  reminderId: null,
  previousDueDate: null,
  previousIntervalDays: null,
};

/**
 * Deletes `record` and reverts what it did to its reminder, unless the reminder has changed since.
 * Otherwise a dose noted by mistake would hide the one that is really due.
 */
async function revertCareRecord(
  { connection }: WriteContext,
  record: CareRecord,
): Promise<{ hasDeletedReminder: boolean }> {
  const isLatest = (await findLatestCareRecord(connection, record))?.id === record.id;
  await deleteCareRecordRow(connection, record.id);

  const reminder = record.reminderId ? await findReminder(connection, record.reminderId) : null;
  const currentDueDate = reminder?.status === 'active' ? reminder.dueDate : null;
  if (!reminder || !isLatest || currentDueDate !== record.nextDueDate)
    return { hasDeletedReminder: false };

  if (record.previousDueDate === null) {
    await deleteReminders(connection, [reminder.id]);
    return { hasDeletedReminder: true };
  }
  await updateReminder(connection, reminder.id, {
    status: 'active',
    dueDate: record.previousDueDate,
    intervalDays: record.previousIntervalDays ?? 0,
  });
  return { hasDeletedReminder: false };
}

/** Moves, completes or creates the reminder of the record's series. Null when the limit blocks it. */
async function scheduleNextDose(
  context: WriteContext,
  record: CareRecord,
  intervalDays: number,
  canAddReminder: boolean,
): Promise<ReminderLink | null> {
  const { connection, now, createId } = context;
  const { petId, type, title, nextDueDate } = record;
  const latestRecord = await findLatestCareRecord(connection, record);
  if (latestRecord && latestRecord.performedOn > record.performedOn) return NO_REMINDER_LINK;

  const activeReminders = await listActiveRemindersOfType(connection, petId, type);
  const reminder = activeReminders.find(
    (candidate) => foldText(candidate.title) === foldText(title),
  );
  if (reminder) {
    await updateReminder(
      connection,
      reminder.id,
      nextDueDate ? { dueDate: nextDueDate, intervalDays } : { status: 'done', completedAt: now },
    );
    return {
      reminderId: reminder.id,
      previousDueDate: reminder.dueDate,
      previousIntervalDays: reminder.intervalDays,
    };
  }

  if (!nextDueDate) return NO_REMINDER_LINK;
  if (!canAddReminder) return null;
  const reminderId = createId();
  await insertReminders(connection, [
    { id: reminderId, petId, type, title, dueDate: nextDueDate, intervalDays },
  ]);
  return { ...NO_REMINDER_LINK, reminderId };
}

/** Pet, type, title and day identify a record, so noting the same dose twice keeps one. */
export async function recordCare(
  context: WriteContext,
  { id, intervalDays, ...input }: CareInput,
): Promise<CareResult> {
  const { connection, createId } = context;
  const editedRecord = id ? await findCareRecord(connection, id) : null;
  const sameDose = await findCareRecordOnDate(connection, input, input.performedOn);
  const duplicate = sameDose?.id === id ? null : sameDose;
  const record: CareRecord = {
    ...NO_REMINDER_LINK,
    ...editedRecord,
    ...input,
    id: editedRecord?.id ?? duplicate?.id ?? createId(),
    lotNumber: input.lotNumber ?? duplicate?.lotNumber ?? null,
    appointmentId:
      input.appointmentId ?? editedRecord?.appointmentId ?? duplicate?.appointmentId ?? null,
    nextDueDate: intervalDays > 0 ? addDaysToLocalDate(input.performedOn, intervalDays) : null,
  };

  // Correcting only the lot must not move a reminder that the user has rescheduled.
  if (sameDose?.reminderId && !duplicate && sameDose.nextDueDate === record.nextDueDate) {
    await upsertCareRecord(connection, record);
    return { isReminderBlocked: false };
  }

  let replacesReminder = false;
  for (const replacedRecord of [editedRecord, duplicate]) {
    if (replacedRecord && (await revertCareRecord(context, replacedRecord)).hasDeletedReminder)
      replacesReminder = true;
  }
  const canAddReminder = replacesReminder || (await getRemainingQuota(context, 'reminders')) > 0;
  const reminderLink = await scheduleNextDose(context, record, intervalDays, canAddReminder);
  await upsertCareRecord(connection, { ...record, ...(reminderLink ?? NO_REMINDER_LINK) });
  return { isReminderBlocked: reminderLink === null };
}

export async function deleteCareRecord(context: WriteContext, recordId: string): Promise<void> {
  const record = await findCareRecord(context.connection, recordId);
  if (record) await revertCareRecord(context, record);
}
