import type { UseQueryResult } from '@tanstack/react-query';
import {
  findAppointment,
  findLastAppointment,
  listAppointmentsAroundDay,
  listAppointmentsByStatus,
} from '@/database/appointments';
import { countFutureAppointments } from '@/database/pendingAppointments';
import {
  countAppointmentsByDate,
  countPendingAppointments,
  getRangeTotals,
  type AppointmentTotals,
} from '@/database/appointmentTotals';
import { getDayRange, type DateRange, type LocalDate } from '@/domain/dates';
import type { Appointment, AppointmentWithPet } from '@/domain/entities';
import {
  deleteAppointment,
  saveAppointment,
  setAppointmentOutcome,
  type AppointmentInput,
  type OutcomeChange,
} from '@/services/appointments';
import {
  loadDashboardOverview,
  loadMonthOverview,
  type DashboardOverview,
  type MonthOverview,
} from '@/services/overviews';
import { useNow } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery, type PagedRows } from './usePagedQuery';
import { useWrite, type Mutation } from './useWrite';

/** Carries its `date`, because the previous day's result stays in place while the next one loads. */
interface DayAppointments {
  date: LocalDate;
  appointments: AppointmentWithPet[];
}

const KEEP_PREVIOUS = { keepsPreviousData: true };

export function useDashboardQuery(): UseQueryResult<DashboardOverview> {
  const now = useNow();
  return useDatabaseQuery(
    ['appointments', 'dashboard', now],
    (connection) => loadDashboardOverview(connection, now),
    KEEP_PREVIOUS,
  );
}

export function useAppointmentQuery(
  appointmentId: string,
): UseQueryResult<AppointmentWithPet | null> {
  return useDatabaseQuery(['appointments', 'record', appointmentId], (connection) =>
    findAppointment(connection, appointmentId),
  );
}

export function useDayAppointmentsQuery(date: LocalDate): UseQueryResult<DayAppointments> {
  return useDatabaseQuery(
    ['appointments', 'day', date],
    async (connection) => ({
      date,
      appointments: await listAppointmentsAroundDay(connection, date),
    }),
    KEEP_PREVIOUS,
  );
}

export function useDayTotalsQuery(date: LocalDate): UseQueryResult<AppointmentTotals> {
  return useDatabaseQuery(
    ['appointments', 'dayTotals', date],
    (connection) => getRangeTotals(connection, getDayRange(date)),
    KEEP_PREVIOUS,
  );
}

export function useAppointmentListQuery(
  status: 'pending' | 'attended',
): PagedRows<AppointmentWithPet> {
  return usePagedQuery(['appointments', 'list', status], (connection, page) =>
    listAppointmentsByStatus(connection, status, page),
  );
}

export function usePendingCountQuery(): UseQueryResult<number> {
  return useDatabaseQuery(['appointments', 'pendingCount'], countPendingAppointments);
}

export function useAppointmentCountsByDateQuery(
  range: DateRange,
): UseQueryResult<Record<LocalDate, number>> {
  return useDatabaseQuery(['appointments', 'countsByDate', range], (connection) =>
    countAppointmentsByDate(connection, range),
  );
}

export function useFutureAppointmentCountQuery(petId: string): UseQueryResult<number> {
  const now = useNow();
  return useDatabaseQuery(
    ['appointments', 'futureCount', petId, now],
    (connection) => countFutureAppointments(connection, petId, now),
    KEEP_PREVIOUS,
  );
}

export function useLastAppointmentQuery(petId: string): UseQueryResult<Appointment | null> {
  return useDatabaseQuery(['appointments', 'last', petId], (connection) =>
    findLastAppointment(connection, petId),
  );
}

export function useMonthOverviewQuery(monthStart: LocalDate): UseQueryResult<MonthOverview> {
  return useDatabaseQuery(
    ['appointments', 'month', monthStart],
    (connection) => loadMonthOverview(connection, monthStart),
    KEEP_PREVIOUS,
  );
}

export function useSaveAppointment(): Mutation<AppointmentInput, string> {
  return useWrite(saveAppointment);
}

export function useSetAppointmentOutcome(): Mutation<OutcomeChange> {
  return useWrite(setAppointmentOutcome);
}

export function useDeleteAppointment(): Mutation<string> {
  return useWrite(deleteAppointment);
}
