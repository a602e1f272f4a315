import { and, eq } from 'drizzle-orm';
import { getMonthRange, type LocalDate } from '@/domain/dates';
import type { LimitedResource } from '@/domain/plans';
import type { Connection } from './createDatabase';
import { matchDateRange, matchLivingPet } from './conditions';
import { countPets } from './pets';
import { appointments, reminders } from './schema';

/** Counts the rows that a Free limit applies to. Cancelled appointments and deceased pets count. */
export async function countPlanUsage(
  connection: Connection,
  resource: LimitedResource,
  today: LocalDate,
): Promise<number> {
  switch (resource) {
    case 'pets':
      return countPets(connection);
    case 'reminders':
      return connection.$count(
        reminders,
        and(eq(reminders.status, 'active'), matchLivingPet(reminders.petId)),
      );
    case 'appointments':
      return connection.$count(
        appointments,
        matchDateRange(appointments.start, getMonthRange(today)),
      );
  }
}
