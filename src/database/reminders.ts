import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { DateRange, LocalDate } from '@/domain/dates';
import type { Reminder, ReminderType } from '@/domain/entities';
import { matchAnyValue, matchDateRange, matchLivingPet } from './conditions';
import type { Connection } from './createDatabase';
import { insertRows } from './insertRows';
import { reminders } from './schema';

export type NewReminder = Pick<Reminder, 'id' | 'petId' | 'type' | 'title' | 'dueDate'> &
  Partial<Reminder>;

const REMINDER_DEFAULTS = {
  intervalDays: 0,
  status: 'active',
  sourceTreatmentId: null,
  sourceMedicationId: null,
  treatmentDayIndex: null,
  isRestDay: false,
  completedAt: null,
  messageSentAt: null,
} as const;

/** The reminders that lists, counts and notifications show. */
export function matchActiveReminders(range: DateRange, petId?: string): SQL | undefined {
  return and(
    eq(reminders.status, 'active'),
    matchDateRange(reminders.dueDate, range),
    matchLivingPet(reminders.petId),
    petId ? eq(reminders.petId, petId) : undefined,
  );
}

export async function countActiveReminders(
  connection: Connection,
  range: DateRange,
  petId?: string,
): Promise<number> {
  if (petId) return connection.$count(reminders, matchActiveReminders(range, petId));

  // Subtracting the deceased pets' few reminders is faster than testing the pet of every row.
  const isDue = sql`status = 'active' and ${matchDateRange(reminders.dueDate, range)}`;
  const [reminderCount] = await connection.get<[number]>(sql`
    select (select count(*) from reminders where ${isDue}) - (
      select count(*) from pets cross join reminders on pet_id = pets.id
      where deceased_on is not null and ${isDue}
    )`);
  return reminderCount;
}

export async function countRemindersByDate(
  connection: Connection,
  range: DateRange,
): Promise<Record<LocalDate, number>> {
  const rows = await connection
    .select({ dueDate: reminders.dueDate, rowCount: count() })
    .from(reminders)
    .where(matchActiveReminders(range))
    .groupBy(reminders.dueDate);
  return Object.fromEntries(rows.map((row) => [row.dueDate, row.rowCount]));
}

export async function findReminder(
  connection: Connection,
  reminderId: string,
): Promise<Reminder | null> {
  return (
    (await connection.select().from(reminders).where(eq(reminders.id, reminderId)).get()) ?? null
  );
}

/** Earliest first. */
export function listActiveRemindersOfType(
  connection: Connection,
  petId: string,
  type: ReminderType,
): Promise<Reminder[]> {
  return connection
    .select()
    .from(reminders)
    .where(
      and(eq(reminders.petId, petId), eq(reminders.status, 'active'), eq(reminders.type, type)),
    )
    .orderBy(reminders.dueDate);
}

/** Active and done. */
export function listTreatmentReminders(
  connection: Connection,
  treatmentId: string,
): Promise<Reminder[]> {
  return connection.select().from(reminders).where(eq(reminders.sourceTreatmentId, treatmentId));
}

export function insertReminders(
  connection: Connection,
  newReminders: NewReminder[],
): Promise<void> {
  return insertRows(
    connection,
    reminders,
    newReminders.map((reminder) => ({ ...REMINDER_DEFAULTS, ...reminder })),
  );
}

export async function updateReminder(
  connection: Connection,
  reminderId: string,
  changes: Partial<Reminder>,
): Promise<void> {
  await connection.update(reminders).set(changes).where(eq(reminders.id, reminderId));
}

export async function updateTreatmentReminders(
  connection: Connection,
  treatmentId: string,
  range: DateRange,
  changes: Partial<Reminder>,
): Promise<string[]> {
  const rows = await connection
    .update(reminders)
    .set(changes)
    .where(and(eq(reminders.sourceTreatmentId, treatmentId), matchActiveReminders(range)))
    .returning({ id: reminders.id });
  return rows.map(({ id }) => id);
}

export async function reactivateReminders(
  connection: Connection,
  reminderIds: string[],
): Promise<void> {
  await connection
    .update(reminders)
    .set({ status: 'active', completedAt: null })
    .where(matchAnyValue(reminders.id, reminderIds));
}

export async function deleteReminders(
  connection: Connection,
  reminderIds: string[],
): Promise<void> {
  await connection.delete(reminders).where(matchAnyValue(reminders.id, reminderIds));
}
