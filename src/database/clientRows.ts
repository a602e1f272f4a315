import { eq, getTableColumns } from 'drizzle-orm';
import type { LocalDate, LocalDateTime } from '@/domain/dates';
import type { Owner, Pet } from '@/domain/entities';
import { matchAnyValue } from './conditions';
import type { Connection } from './createDatabase';
import { buildJsonObject, buildJsonRow, unwrapRows } from './jsonRow';
import { refreshOwnerLastVisit } from './owners';
import { LATEST_WEIGHT_SQL } from './petSummary';
import { owners, pets } from './schema';

export interface OwnerWithPet {
  owner: Owner;
  /** Null for an owner who has none. */
  pet: Pet | null;
  weightKg: number | null;
  nextVaccinationOn: LocalDate | null;
}

const ownerWithPetRow = buildJsonRow<OwnerWithPet>({
  owner: buildJsonObject(getTableColumns(owners)),
  pet: `json(iif(pets.id is null, null, ${buildJsonObject(getTableColumns(pets))}))`,
  weightKg: LATEST_WEIGHT_SQL,
  nextVaccinationOn: `(
    select min(due_date) from reminders indexed by reminders_by_pet
    where reminders.pet_id = pets.id and status = 'active' and type = 'vaccination'
  )`,
});

export function listOwnersWithPets(connection: Connection): Promise<OwnerWithPet[]> {
  return connection
    .select({ row: ownerWithPetRow })
    .from(owners)
    .leftJoin(pets, eq(pets.ownerId, owners.id))
    .orderBy(owners.sortKey, owners.searchText)
    .then(unwrapRows);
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
