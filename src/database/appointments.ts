import { and, asc, desc, eq, getTableColumns, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { APPOINTMENT_MINUTES_RANGE } from '@/config/inputLimits';
import {
  addDaysToLocalDate,
  addMinutesToLocalDateTime,
  joinDateAndTime,
  type LocalDate,
} from '@/domain/dates';
import type { Appointment, AppointmentWithPet, Service } from '@/domain/entities';
import { RecordNotFoundError } from '@/domain/errors';
import { matchDateRange } from './conditions';
import type { Connection } from './createDatabase';
import { buildJsonObject, buildJsonRow, unwrapRows } from './jsonRow';
import { ALL_ROWS, FIRST_ROW, type Page } from './paging';
import { PET_SUMMARY_FIELDS } from './petSummary';
import { appointments, careRecords, owners, pets, weightMeasurements } from './schema';

const appointmentRow = buildJsonRow<AppointmentWithPet>({
  ...getTableColumns(appointments),
  pet: buildJsonObject(PET_SUMMARY_FIELDS),
});

export function selectAppointments(
  connection: Connection,
  condition: SQL | undefined,
  page: Page = ALL_ROWS,
  order: SQL = asc(appointments.start),
): Promise<AppointmentWithPet[]> {
  return connection
    .select({ row: appointmentRow })
    .from(appointments)
    .innerJoin(pets, eq(pets.id, appointments.petId))
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .where(condition)
    .orderBy(order)
    .limit(page.limit)
    .offset(page.offset)
    .then(unwrapRows);
}

export async function findAppointment(
  connection: Connection,
  appointmentId: string,
): Promise<AppointmentWithPet | null> {
  const [appointment] = await selectAppointments(connection, eq(appointments.id, appointmentId));
  return appointment ?? null;
}

export async function getAppointment(
  connection: Connection,
  appointmentId: string,
): Promise<AppointmentWithPet> {
  const appointment = await findAppointment(connection, appointmentId);
  if (!appointment) throw new RecordNotFoundError('appointments', appointmentId);
  return appointment;
}

export async function findRebooking(
  connection: Connection,
  sourceAppointmentId: string,
): Promise<Appointment | null> {
  const [rebooking] = await selectAppointments(
    connection,
    eq(appointments.sourceAppointmentId, sourceAppointmentId),
  );
  return rebooking ?? null;
}

/** The appointments of `date`, and those of the adjacent days that could overlap one of them. */
export function listAppointmentsAroundDay(
  connection: Connection,
  date: LocalDate,
): Promise<AppointmentWithPet[]> {
  const maxDurationMin = APPOINTMENT_MINUTES_RANGE.max;
  const start = addMinutesToLocalDateTime(joinDateAndTime(date, '00:00'), -maxDurationMin);
  const end = addMinutesToLocalDateTime(
    joinDateAndTime(addDaysToLocalDate(date, 1), '00:00'),
    maxDurationMin,
  );
  return selectAppointments(connection, matchDateRange(appointments.start, { start, end }));
}

/** Pending appointments oldest first, attended ones newest first. */
export function listAppointmentsByStatus(
  connection: Connection,
  status: 'pending' | 'attended',
  page: Page,
): Promise<AppointmentWithPet[]> {
  const order = status === 'pending' ? asc(appointments.start) : desc(appointments.start);
  return selectAppointments(connection, eq(appointments.status, status), page, order);
}

/** Walks the whole table in order of `start`, without the growing cost of an offset. */
export function listAppointmentsAfter(
  connection: Connection,
  previous: Appointment | undefined,
  limit: number,
): Promise<AppointmentWithPet[]> {
  const position = sql`${appointments.start}, ${appointments.id}`;
  return selectAppointments(
    connection,
    previous && sql`(${position}) > (${previous.start}, ${previous.id})`,
    { limit, offset: 0 },
    position,
  );
}

/** The pet's latest appointment that was not cancelled. */
export async function findLastAppointment(
  connection: Connection,
  petId: string,
): Promise<Appointment | null> {
  const [appointment] = await selectAppointments(
    connection,
    and(eq(appointments.petId, petId), ne(appointments.status, 'cancelled')),
    FIRST_ROW,
    desc(appointments.start),
  );
  return appointment ?? null;
}

export async function findOldestUnpaidAppointmentId(
  connection: Connection,
  ownerId: string,
): Promise<string | null> {
  const [row] = await connection.values<[string]>(sql`
    select appointments.id
    from pets cross join appointments indexed by appointments_by_pet on pet_id = pets.id
    where owner_id = ${ownerId} and status = 'attended' and price_minor_units > 0 and not is_paid
    order by start limit 1`);
  return row?.[0] ?? null;
}

export async function findLastPrice(
  connection: Connection,
  services: Service[],
): Promise<number | null> {
  const [appointment] = await connection
    .select({ price: appointments.priceMinorUnits })
    .from(appointments)
    .where(and(eq(appointments.services, services), isNotNull(appointments.priceMinorUnits)))
    .orderBy(desc(appointments.start))
    .limit(1);
  return appointment?.price ?? null;
}

export async function insertAppointment(
  connection: Connection,
  appointment: typeof appointments.$inferInsert,
): Promise<void> {
  await connection.insert(appointments).values(appointment);
}

export async function updateAppointment(
  connection: Connection,
  appointmentId: string,
  changes: Partial<Appointment>,
): Promise<void> {
  await connection.update(appointments).set(changes).where(eq(appointments.id, appointmentId));
}

/** Keeps the visit's weight and care records in their pet's history, without the link. */
export async function unlinkVisitRecords(
  connection: Connection,
  appointmentId: string,
): Promise<void> {
  for (const table of [weightMeasurements, careRecords]) {
    await connection
      .update(table)
      .set({ appointmentId: null })
      .where(eq(table.appointmentId, appointmentId));
  }
}

export async function deleteAppointmentRow(
  connection: Connection,
  appointmentId: string,
): Promise<void> {
  await connection.delete(appointments).where(eq(appointments.id, appointmentId));
}
