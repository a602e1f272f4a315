import { and, eq, max } from 'drizzle-orm';
import type { LocalDate } from '@/domain/dates';
import type { Reminder } from '@/domain/entities';
import { foldText } from '@/domain/text';
import type { Connection } from './createDatabase';
import { listActiveRemindersOfType } from './reminders';
import { careRecords } from './schema';

type VaccinationStatus = 'overdue' | 'due' | 'upToDate' | 'unknown';

export interface VaccinationSummary {
  status: VaccinationStatus;
  nextReminder: Reminder | null;
}

export async function getVaccinationSummary(
  connection: Connection,
  petId: string,
  today: LocalDate,
): Promise<VaccinationSummary> {
  const reminders = await listActiveRemindersOfType(connection, petId, 'vaccination');
  // Beside `max`, SQLite reads a bare column from the row that holds the maximum.
  const latestDoses = await connection
    .select({
      titleKey: careRecords.titleKey,
      performedOn: max(careRecords.performedOn),
      nextDueDate: careRecords.nextDueDate,
      reminderId: careRecords.reminderId,
    })
    .from(careRecords)
    .where(and(eq(careRecords.petId, petId), eq(careRecords.type, 'vaccination')))
    .groupBy(careRecords.titleKey);

  // A dose still expires when it has no reminder, as when the Free limit blocked one.
  const reminderTitleKeys = reminders.map(({ title }) => foldText(title));
  const dosesWithoutReminder = latestDoses.filter(
    (dose) => !dose.reminderId && !reminderTitleKeys.includes(dose.titleKey),
  );
  const dueDates = [
    ...reminders.map(({ dueDate }) => dueDate),
    ...dosesWithoutReminder.flatMap((dose) => dose.nextDueDate ?? []),
  ];

  const nextReminder = reminders[0] ?? null;
  if (dueDates.some((dueDate) => dueDate < today)) return { status: 'overdue', nextReminder };
  if (dueDates.includes(today)) return { status: 'due', nextReminder };
  if (latestDoses.length > 0) return { status: 'upToDate', nextReminder };
  return { status: nextReminder ? 'due' : 'unknown', nextReminder };
}
