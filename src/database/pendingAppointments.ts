import { and, eq, gte, sql, type SQL } from 'drizzle-orm';
import { APPOINTMENT_MINUTES_RANGE } from '@/config/inputLimits';
import { addMinutesToLocalDateTime, type DateRange, type LocalDateTime } from '@/domain/dates';
import type { Appointment, AppointmentWithPet } from '@/domain/entities';
import { selectAppointments } from './appointments';
import { matchDateRange, matchLivingPet } from './conditions';
import type { Connection } from './createDatabase';
import { FIRST_ROW } from './paging';
import { appointments } from './schema';

function matchUnfinished(now: LocalDateTime): SQL | undefined {
  return and(
    eq(appointments.status, 'pending'),
    gte(appointments.start, addMinutesToLocalDateTime(now, -APPOINTMENT_MINUTES_RANGE.max)),
    sql`datetime(${appointments.start}, ${appointments.durationMin} || ' minutes') > datetime(${now})`,
    matchLivingPet(appointments.petId),
  );
}

/** Pending appointments that have not ended yet. */
export function listUpcomingAppointments(
  connection: Connection,
  now: LocalDateTime,
  limit: number,
): Promise<AppointmentWithPet[]> {
  return selectAppointments(connection, matchUnfinished(now), { limit, offset: 0 });
}

export async function findNextAppointment(
  connection: Connection,
  petId: string,
  now: LocalDateTime,
): Promise<AppointmentWithPet | null> {
  const [appointment] = await selectAppointments(
    connection,
    and(eq(appointments.petId, petId), matchUnfinished(now)),
    FIRST_ROW,
  );
  return appointment ?? null;
}

export function listPendingAppointmentsInRange(
  connection: Connection,
  range: DateRange,
): Promise<Appointment[]> {
  return selectAppointments(
    connection,
    and(eq(appointments.status, 'pending'), matchDateRange(appointments.start, range)),
  );
}

function matchPendingFrom(start: LocalDateTime): SQL | undefined {
  return and(eq(appointments.status, 'pending'), gte(appointments.start, start));
}

export function listPendingAppointmentsFrom(
  connection: Connection,
  start: LocalDateTime,
  limit: number,
): Promise<AppointmentWithPet[]> {
  return selectAppointments(
    connection,
    and(matchPendingFrom(start), matchLivingPet(appointments.petId)),
    { limit, offset: 0 },
  );
}

export async function countFutureAppointments(
  connection: Connection,
  petId: string,
  now: LocalDateTime,
): Promise<number> {
  return connection.$count(appointments, and(eq(appointments.petId, petId), matchPendingFrom(now)));
}

export async function cancelFutureAppointments(
  connection: Connection,
  petId: string,
  now: LocalDateTime,
): Promise<void> {
  await connection
    .update(appointments)
    .set({ status: 'cancelled' })
    .where(and(eq(appointments.petId, petId), matchPendingFrom(now)));
}
