import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import {
  buildDayAppointmentSource,
  buildInactiveOwnerSource,
  buildOverdueReminderSource,
  countRecipients,
  getSendProgress,
  listRecipients,
  type InactiveOwner,
  type RecipientSource,
  type SendProgress,
} from '@/database/recipients';
import type { LocalDate } from '@/domain/dates';
import type { AppointmentWithPet, ReminderWithPet } from '@/domain/entities';
import { useSettings } from './settings';
import { useNow, useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery, type PagedRows } from './usePagedQuery';

export interface Recipients<Row> {
  list: PagedRows<Row>;
  progress: SendProgress<Row> | undefined;
}

function useRecipients<Row>(queryKey: QueryKey, source: RecipientSource<Row>): Recipients<Row> {
  const options = { keepsPreviousData: true };
  const list = usePagedQuery(
    ['recipients', 'list', queryKey],
    (connection, page) => listRecipients(connection, source, page),
    options,
  );
  const progress = useDatabaseQuery(
    ['recipients', 'progress', queryKey],
    (connection) => getSendProgress(connection, source),
    options,
  );
  return { list, progress: progress.data };
}

export function useInactiveOwnerRecipients(): Recipients<InactiveOwner> {
  const { inactiveDays } = useSettings();
  const today = useToday();
  return useRecipients(
    ['inactive', inactiveDays, today],
    buildInactiveOwnerSource(inactiveDays, today),
  );
}

export function useInactiveOwnerCountQuery(): UseQueryResult<number> {
  const { inactiveDays } = useSettings();
  const today = useToday();
  return useDatabaseQuery(['recipients', 'inactiveCount', inactiveDays, today], (connection) =>
    countRecipients(connection, buildInactiveOwnerSource(inactiveDays, today)),
  );
}

export function useDayAppointmentRecipients(date: LocalDate): Recipients<AppointmentWithPet> {
  const now = useNow();
  return useRecipients(['day', date, now], buildDayAppointmentSource(date, now));
}

export function useOverdueReminderRecipients(): Recipients<ReminderWithPet> {
  const today = useToday();
  return useRecipients(['overdue', today], buildOverdueReminderSource(today));
}
