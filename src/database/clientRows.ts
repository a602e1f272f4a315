import { eq, sql } from 'drizzle-orm';
import type { LocalDate, LocalDateTime } from '@/domain/dates';
import type { Owner, Pet } from '@/domain/entities';
import { matchAnyValue } from './conditions';
import type { Connection } from './createDatabase';
import { refreshOwnerLastVisit } from './owners';
import type { Page } from './paging';
import { latestWeightColumn } from './petSummary';
import { owners, pets } from './schema';

export interface OwnerWithPet {
  owner: Owner;
  /** Null for an owner who has none. */
  pet: Pet | null;
  weightKg: number | null;
  nextVaccinationOn: LocalDate | null;
}

export function listOwnersWithPets(connection: Connection, page: Page): Promise<OwnerWithPet[]> {
  const nextVaccinationOn = sql<LocalDate | null>`(
    select min(due_date) from reminders indexed by reminders_by_pet
    where reminders.pet_id = pets.id and status = 'active' and type = 'vaccination'
  )`;
  return connection
    .select({ owner: owners, pet: pets, weightKg: latestWeightColumn, nextVaccinationOn })
    .from(owners)
    .leftJoin(pets, eq(pets.ownerId, owners.id))
    .orderBy(owners.sortKey, owners.searchText)
    .limit(page.limit)
    .offset(page.offset);
}

export async function updateImportedLastVisit(
  connection: Connection,
  ownerId: string,
  importedLastVisitAt: LocalDateTime | null,
): Promise<void> {
  await connection.update(owners).set({ importedLastVisitAt }).where(eq(owners.id, ownerId));
  await refreshOwnerLastVisit(connection, ownerId);
}

export async function deleteImportedRows(
  connection: Connection,
  ownerIds: string[],
  petIds: string[],
): Promise<void> {
  await connection.delete(pets).where(matchAnyValue(pets.id, petIds));
  await connection.delete(owners).where(matchAnyValue(owners.id, ownerIds));
}
