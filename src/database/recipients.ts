import { and, count, desc, eq, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import {
  addDaysToLocalDate,
  getDayRange,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/dates';
import type { AppointmentWithPet, Owner, ReminderWithPet } from '@/domain/entities';
import { getSectionRange } from '@/domain/reminders';
import { selectAppointments } from './appointments';
import { countMatchingRows, matchDateRange, matchLivingPet } from './conditions';
import type { Connection } from './createDatabase';
import { FIRST_ROW, type Page } from './paging';
import { matchActiveReminders } from './reminders';
import { selectReminders } from './reminderSections';
import { appointments, owners, reminders } from './schema';

/** The rows of one send list. Every `select` joins `owners`. */
export interface RecipientSource<Row> {
  table: SQLiteTable;
  isListed: SQL | undefined;
  isSent: SQL;
  /** Rows that "Enviar al siguiente" passes over although they can be sent. */
  isSkipped?: SQL;
  select: (connection: Connection, condition: SQL | undefined, page: Page) => Promise<Row[]>;
}

export interface SendProgress<Row> {
  totalCount: number;
  sentCount: number;
  nextRow: Row | null;
}

export interface InactiveOwner extends Pick<Owner, 'id' | 'name' | 'phone' | 'lastVisitStart'> {
  /** Living pets only. */
  petNames: string[];
  isBooked: boolean;
  isRecentlyContacted: boolean;
}

const RECENT_CONTACT_DAYS = 30;

export function buildInactiveOwnerSource(
  inactiveDays: number,
  today: LocalDate,
): RecipientSource<InactiveOwner> {
  const isSent = sql`(coalesce(${owners.lastContactedAt}, '') >= ${addDaysToLocalDate(today, -RECENT_CONTACT_DAYS)})`;
  const isBooked = sql`exists (
    select 1 from pets cross join appointments indexed by appointments_by_pet on appointments.pet_id = pets.id
    where pets.owner_id = owners.id and status = 'pending' and start >= ${today}
  )`;
  const hasOnlyDeceasedPets = sql`(${owners.id} in (
    select owner_id from pets as deceased indexed by deceased_pets where deceased_on is not null
      and not exists (select 1 from pets where owner_id = deceased.owner_id and deceased_on is null)
  ))`;
  const petNames = sql`(select json_group_array(pets.name) from pets where pets.owner_id = owners.id and deceased_on is null)`;

  return {
    table: owners,
    isListed: and(
      sql`coalesce(${owners.lastVisitStart}, '') < ${addDaysToLocalDate(today, -inactiveDays)}`,
      not(hasOnlyDeceasedPets),
    ),
    isSent,
    isSkipped: isBooked,
    select: (connection, condition, page) =>
      connection
        .select({
          id: owners.id,
          name: owners.name,
          phone: owners.phone,
          lastVisitStart: owners.lastVisitStart,
          petNames: petNames.mapWith((names): string[] => JSON.parse(names)),
          isBooked: isBooked.mapWith(Boolean),
          isRecentlyContacted: isSent.mapWith(Boolean),
        })
        .from(owners)
        .where(condition)
        .orderBy(desc(owners.lastVisitStart))
        .limit(page.limit)
        .offset(page.offset),
  };
}

export function buildDayAppointmentSource(
  date: LocalDate,
  now: LocalDateTime,
): RecipientSource<AppointmentWithPet> {
  return {
    table: appointments,
    isListed: and(
      eq(appointments.status, 'pending'),
      matchDateRange(appointments.start, getDayRange(date)),
      matchLivingPet(appointments.petId),
    ),
    isSent: sql`(${isNotNull(appointments.confirmedAt)})`,
    isSkipped: sql`(${appointments.start} < ${now})`,
    select: selectAppointments,
  };
}

/** Lists only the latest overdue dose of a medication, so that its owner gets one message. */
export function buildOverdueReminderSource(today: LocalDate): RecipientSource<ReminderWithPet> {
  const isLatestDose = sql`(${reminders.sourceMedicationId} is null or not exists (
    select 1 from reminders as later indexed by reminders_by_medication
    where later.source_medication_id = reminders.source_medication_id and later.status = 'active'
      and not later.is_rest_day and later.due_date > reminders.due_date and later.due_date < ${today}
  ))`;
  return {
    table: reminders,
    isListed: and(
      matchActiveReminders(getSectionRange('overdue', today)),
      eq(reminders.isRestDay, false),
      isLatestDose,
    ),
    isSent: sql`(coalesce(${reminders.messageSentAt}, '') >= ${reminders.dueDate})`,
    select: selectReminders,
  };
}

export async function countRecipients<Row>(
  connection: Connection,
  source: RecipientSource<Row>,
): Promise<number> {
  return connection.$count(source.table, source.isListed);
}

export function listRecipients<Row>(
  connection: Connection,
  source: RecipientSource<Row>,
  page: Page,
): Promise<Row[]> {
  return source.select(connection, source.isListed, page);
}

export async function getSendProgress<Row>(
  connection: Connection,
  source: RecipientSource<Row>,
): Promise<SendProgress<Row>> {
  const { table, isListed, isSent, isSkipped } = source;
  const [counts] = await connection
    .select({ totalCount: count(), sentCount: countMatchingRows(isSent) })
    .from(table)
    .where(isListed);
  const isNext = and(isListed, not(isSent), isNotNull(owners.phone), isSkipped && not(isSkipped));
  const [nextRow = null] = await source.select(connection, isNext, FIRST_ROW);
  return { totalCount: 0, sentCount: 0, ...counts, nextRow };
}
