import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { LocalDate } from '@/domain/dates';
import type { Owner, Pet, PetDetail, PetSummary } from '@/domain/entities';
import { buildSearchText, buildSortKey } from '@/domain/text';
import { matchSearchTerms } from './conditions';
import type { Connection } from './createDatabase';
import { buildJsonRow, unwrapRows } from './jsonRow';
import { buildOwnerIndexColumns } from './owners';
import type { Page } from './paging';
import { LATEST_WEIGHT_SQL, PET_SUMMARY_FIELDS } from './petSummary';
import { owners, pets } from './schema';

type PetRow = typeof pets.$inferSelect;
type OwnerSearchFields = Pick<Owner, 'name' | 'phone'>;
export type PetAttributes = Omit<Pet, 'id' | 'createdAt' | 'deceasedOn'>;

export interface PetFilter {
  query: string;
  includesDeceased: boolean;
  today: LocalDate;
}

export interface PetListRow extends PetSummary {
  isInTreatment: boolean;
}

const petSummaryRow = buildJsonRow<PetSummary>(PET_SUMMARY_FIELDS);
const petDetailRow = buildJsonRow<PetDetail>({
  ...getTableColumns(pets),
  ...PET_SUMMARY_FIELDS,
  weightKg: LATEST_WEIGHT_SQL,
});

export function buildPetIndexColumns(
  pet: Pick<Pet, 'name' | 'microchip'>,
  owner: { searchText: string },
): Pick<PetRow, 'sortKey' | 'searchText'> {
  return {
    sortKey: buildSortKey(pet.name),
    searchText: buildSearchText([pet.name, owner.searchText, pet.microchip]),
  };
}

export function listPets(
  connection: Connection,
  filter: PetFilter,
  page: Page,
): Promise<PetListRow[]> {
  const isInTreatment = sql`exists (
    select 1 from treatments join treatment_medications on treatment_id = treatments.id
    where treatments.pet_id = pets.id and suspended_on is null and start_date <= ${filter.today}
      and date(start_date, duration_days || ' days') > ${filter.today}
  )`.mapWith(Boolean);
  return connection
    .select({ pet: petSummaryRow, isInTreatment })
    .from(pets)
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .where(
      and(
        matchSearchTerms(pets.searchText, filter.query),
        filter.includesDeceased ? undefined : isNull(pets.deceasedOn),
      ),
    )
    .orderBy(pets.sortKey, pets.searchText)
    .limit(page.limit)
    .offset(page.offset)
    .then((rows) => rows.map((row) => ({ ...row.pet, isInTreatment: row.isInTreatment })));
}

export async function countPets(connection: Connection): Promise<number> {
  return connection.$count(pets);
}

export async function findPet(connection: Connection, petId: string): Promise<PetDetail | null> {
  const result = await connection
    .select({ pet: petDetailRow })
    .from(pets)
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .where(eq(pets.id, petId))
    .get();
  return result?.pet ?? null;
}

export async function insertPet(
  connection: Connection,
  pet: PetAttributes & Pick<Pet, 'id' | 'createdAt'>,
  owner: OwnerSearchFields,
): Promise<void> {
  await connection
    .insert(pets)
    .values({ ...pet, ...buildPetIndexColumns(pet, buildOwnerIndexColumns(owner)) });
}

export async function updatePet(
  connection: Connection,
  pet: PetAttributes & Pick<Pet, 'id'>,
  owner: OwnerSearchFields,
): Promise<void> {
  const { id, ...fields } = pet;
  await connection
    .update(pets)
    .set({ ...fields, ...buildPetIndexColumns(pet, buildOwnerIndexColumns(owner)) })
    .where(eq(pets.id, id));
}

/** A pet's `searchText` includes its owner's name and phone, so it changes with them. */
export async function refreshPetSearchText(
  connection: Connection,
  ownerId: string,
  owner: OwnerSearchFields,
): Promise<void> {
  const ownerPets = await connection.select().from(pets).where(eq(pets.ownerId, ownerId));
  for (const pet of ownerPets) await updatePet(connection, pet, owner);
}

export function listOwnerPets(
  connection: Connection,
  ownerId: string,
  page: Page,
): Promise<PetSummary[]> {
  return connection
    .select({ row: petSummaryRow })
    .from(pets)
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .where(eq(pets.ownerId, ownerId))
    .orderBy(pets.deceasedOn, pets.sortKey)
    .limit(page.limit)
    .offset(page.offset)
    .then(unwrapRows);
}

export async function updatePetDeceasedOn(
  connection: Connection,
  petId: string,
  deceasedOn: LocalDate | null,
): Promise<void> {
  await connection.update(pets).set({ deceasedOn }).where(eq(pets.id, petId));
}

export async function deletePetRow(connection: Connection, petId: string): Promise<void> {
  await connection.delete(pets).where(eq(pets.id, petId));
}
