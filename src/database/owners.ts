import { eq, sql, type SQL } from 'drizzle-orm';
import type { LocalDateTime } from '@/domain/dates';
import type { Owner } from '@/domain/entities';
import { formatNationalNumber } from '@/domain/phoneNumbers';
import { buildSearchText, buildSortKey } from '@/domain/text';
import { matchSearchTerms } from './conditions';
import type { Connection } from './createDatabase';
import type { Page } from './paging';
import { owners } from './schema';

type OwnerRow = typeof owners.$inferSelect;
export type OwnerAttributes = Pick<Owner, 'name' | 'phone' | 'notes'>;

export interface OwnerListRow extends Pick<Owner, 'id' | 'name' | 'phone'> {
  petNames: string[];
}

export function buildOwnerIndexColumns(
  owner: Pick<Owner, 'name' | 'phone'>,
): Pick<OwnerRow, 'sortKey' | 'searchText'> {
  return {
    sortKey: buildSortKey(owner.name),
    searchText: buildSearchText([
      owner.phone,
      owner.name,
      owner.phone && formatNationalNumber(owner.phone),
    ]),
  };
}

export function listOwners(
  connection: Connection,
  query: string,
  page: Page,
): Promise<OwnerListRow[]> {
  const petNames = sql`(select json_group_array(pets.name) from pets where pets.owner_id = owners.id)`;
  return connection
    .select({
      id: owners.id,
      name: owners.name,
      phone: owners.phone,
      petNames: petNames.mapWith((names): string[] => JSON.parse(names)),
    })
    .from(owners)
    .where(matchSearchTerms(owners.searchText, query))
    .orderBy(owners.sortKey, owners.searchText)
    .limit(page.limit)
    .offset(page.offset);
}

export async function countOwners(connection: Connection): Promise<number> {
  return connection.$count(owners);
}

export async function findOwner(connection: Connection, ownerId: string): Promise<Owner | null> {
  return (await connection.select().from(owners).where(eq(owners.id, ownerId)).get()) ?? null;
}

export function listOwnersByPhone(connection: Connection, phone: string): Promise<Owner[]> {
  return connection.select().from(owners).where(eq(owners.phone, phone));
}

export async function insertOwner(
  connection: Connection,
  owner: OwnerAttributes & Pick<Owner, 'id' | 'createdAt'>,
): Promise<void> {
  await connection.insert(owners).values({ ...owner, ...buildOwnerIndexColumns(owner) });
}

export async function updateOwner(
  connection: Connection,
  ownerId: string,
  fields: OwnerAttributes,
): Promise<void> {
  await connection
    .update(owners)
    .set({ ...fields, ...buildOwnerIndexColumns(fields) })
    .where(eq(owners.id, ownerId));
}

/** Recomputes `lastVisitAt` and `lastVisitStart` of the owners that match `condition`. */
export async function refreshLastVisits(connection: Connection, condition: SQL): Promise<void> {
  // `cross join` fixes the join order, so SQLite reads only this owner's appointments.
  await connection.run(sql`
    update owners set (last_visit_at, last_visit_start) = (
      select max(attended_at), max(start) from (
        select appointments.attended_at, appointments.start
        from pets cross join appointments indexed by appointments_by_pet on appointments.pet_id = pets.id
        where pets.owner_id = owners.id and appointments.status = 'attended'
        union all
        select owners.imported_last_visit_at, owners.imported_last_visit_at
      )
    )
    where ${condition}`);
}

/** Call it after any change to an owner's attended appointments. */
export function refreshOwnerLastVisit(connection: Connection, ownerId: string): Promise<void> {
  return refreshLastVisits(connection, eq(owners.id, ownerId));
}

export async function deleteOwnerRow(connection: Connection, ownerId: string): Promise<void> {
  await connection.delete(owners).where(eq(owners.id, ownerId));
}

export async function updateOwnerLastContact(
  connection: Connection,
  ownerId: string,
  lastContactedAt: LocalDateTime,
): Promise<void> {
  await connection.update(owners).set({ lastContactedAt }).where(eq(owners.id, ownerId));
}
