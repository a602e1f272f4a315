import { and, count, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { DateRange, LocalDate } from '@/domain/dates';
import { SERVICES, type Service } from '@/domain/entities';
import { countMatchingRows, matchDateRange } from './conditions';
import type { Connection } from './createDatabase';
import { appointments, pets } from './schema';

export interface AppointmentTotals {
  pendingCount: number;
  attendedCount: number;
  /** Without the no-shows. */
  cancelledCount: number;
  noShowCount: number;
  paidMinorUnits: number;
  unpaidMinorUnits: number;
}

export interface ServiceCount {
  service: Service;
  appointmentCount: number;
}

const isAttended = eq(appointments.status, 'attended');

function sumPrices(isPaid: boolean): SQL<number> {
  return sql`coalesce(sum(${appointments.priceMinorUnits}) filter (where ${and(isAttended, eq(appointments.isPaid, isPaid))}), 0)`.mapWith(
    Number,
  );
}

async function selectTotals(connection: Connection, condition: SQL): Promise<AppointmentTotals> {
  const [totals] = await connection
    .select({
      pendingCount: countMatchingRows(eq(appointments.status, 'pending')),
      attendedCount: countMatchingRows(isAttended),
      cancelledCount: countMatchingRows(
        and(eq(appointments.status, 'cancelled'), eq(appointments.isNoShow, false)),
      ),
      noShowCount: countMatchingRows(eq(appointments.isNoShow, true)),
      paidMinorUnits: sumPrices(true),
      unpaidMinorUnits: sumPrices(false),
    })
    .from(appointments)
    .where(condition);
  // An aggregate without `group by` always returns one row.
  return totals as AppointmentTotals;
}

export function getRangeTotals(
  connection: Connection,
  range: DateRange,
): Promise<AppointmentTotals> {
  return selectTotals(connection, matchDateRange(appointments.start, range));
}

export function getOwnerTotals(
  connection: Connection,
  ownerId: string,
): Promise<AppointmentTotals> {
  const petIds = connection.select({ id: pets.id }).from(pets).where(eq(pets.ownerId, ownerId));
  return selectTotals(connection, inArray(appointments.petId, petIds));
}

export async function countPendingAppointments(connection: Connection): Promise<number> {
  return connection.$count(appointments, eq(appointments.status, 'pending'));
}

/** Leaves out cancelled appointments, and days that have no other. */
export async function countAppointmentsByDate(
  connection: Connection,
  range: DateRange,
): Promise<Record<LocalDate, number>> {
  const date = sql<LocalDate>`substr(${appointments.start}, 1, 10)`;
  const rows = await connection
    .select({ date, rowCount: count() })
    .from(appointments)
    .where(and(matchDateRange(appointments.start, range), ne(appointments.status, 'cancelled')))
    .groupBy(date);
  return Object.fromEntries(rows.map((row) => [row.date, row.rowCount]));
}

/** Counts attended appointments, most frequent service first. */
export async function countAppointmentsByService(
  connection: Connection,
  range: DateRange,
): Promise<ServiceCount[]> {
  const rows = await connection.values<[Service, number]>(sql`
    select service.value, count(*) from ${appointments}, json_each(${appointments.services}) as service
    where ${and(isAttended, matchDateRange(appointments.start, range))}
    group by service.value`);
  return rows
    .map(([service, appointmentCount]) => ({ service, appointmentCount }))
    .sort(
      (first, second) =>
        second.appointmentCount - first.appointmentCount ||
        SERVICES.indexOf(first.service) - SERVICES.indexOf(second.service),
    );
}
