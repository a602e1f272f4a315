import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { LocalDate } from '@/domain/dates';
import type { CareRecord, CareType, Species } from '@/domain/entities';
import { foldText } from '@/domain/text';
import type { Connection } from './createDatabase';
import { careRecords, pets } from './schema';

/** Identifies the series of doses that one reminder follows. */
type CareSeries = Pick<CareRecord, 'petId' | 'type' | 'title'>;

const RECENT_RECORD_COUNT = 30;

function matchSeries({ petId, type, title }: CareSeries): SQL | undefined {
  return and(
    eq(careRecords.petId, petId),
    eq(careRecords.type, type),
    eq(careRecords.titleKey, foldText(title)),
  );
}

async function findLatestMatch(
  connection: Connection,
  condition: SQL | undefined,
): Promise<CareRecord | null> {
  const [record] = await connection
    .select()
    .from(careRecords)
    .where(condition)
    .orderBy(desc(careRecords.performedOn), desc(sql`rowid`))
    .limit(1);
  return record ?? null;
}

export function findCareRecord(
  connection: Connection,
  recordId: string,
): Promise<CareRecord | null> {
  return findLatestMatch(connection, eq(careRecords.id, recordId));
}

export function findCareRecordOnDate(
  connection: Connection,
  series: CareSeries,
  performedOn: LocalDate,
): Promise<CareRecord | null> {
  return findLatestMatch(
    connection,
    and(matchSeries(series), eq(careRecords.performedOn, performedOn)),
  );
}

export function findLatestCareRecord(
  connection: Connection,
  series: CareSeries,
): Promise<CareRecord | null> {
  return findLatestMatch(connection, matchSeries(series));
}

export function findVisitCareRecord(
  connection: Connection,
  appointmentId: string,
  type: CareType,
): Promise<CareRecord | null> {
  return findLatestMatch(
    connection,
    and(eq(careRecords.appointmentId, appointmentId), eq(careRecords.type, type)),
  );
}

/** A record made on that day outside any visit sheet, as by Done. */
export function findUnlinkedCareRecord(
  connection: Connection,
  petId: string,
  type: CareType,
  performedOn: LocalDate,
): Promise<CareRecord | null> {
  return findLatestMatch(
    connection,
    and(
      eq(careRecords.petId, petId),
      eq(careRecords.type, type),
      eq(careRecords.performedOn, performedOn),
      sql`${careRecords.appointmentId} is null`,
    ),
  );
}

/** Across all pets: a practice uses one lot until it runs out. */
export async function findLastLotNumber(
  connection: Connection,
  type: CareType,
  title: string,
): Promise<string | null> {
  const record = await findLatestMatch(
    connection,
    and(
      eq(careRecords.type, type),
      eq(careRecords.titleKey, foldText(title)),
      isNotNull(careRecords.lotNumber),
    ),
  );
  return record?.lotNumber ?? null;
}

/** Most recent first, with repetitions. */
export async function listRecentCareTitles(
  connection: Connection,
  type: CareType,
  species: Species,
): Promise<string[]> {
  const records = await connection
    .select({ title: careRecords.title, species: pets.species })
    .from(careRecords)
    .innerJoin(pets, eq(pets.id, careRecords.petId))
    .where(eq(careRecords.type, type))
    .orderBy(desc(careRecords.performedOn))
    .limit(RECENT_RECORD_COUNT);
  return records.filter((record) => record.species === species).map(({ title }) => title);
}

export async function upsertCareRecord(connection: Connection, record: CareRecord): Promise<void> {
  const row = { ...record, titleKey: foldText(record.title) };
  await connection
    .insert(careRecords)
    .values(row)
    .onConflictDoUpdate({ target: careRecords.id, set: row });
}

export async function deleteCareRecordRow(connection: Connection, recordId: string): Promise<void> {
  await connection.delete(careRecords).where(eq(careRecords.id, recordId));
}
