import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { DateRange } from '@/domain/dates';
import type { ReminderWithPet } from '@/domain/entities';
import { MAX_UNCOLLAPSED_ROW_COUNT } from '@/domain/reminders';
import type { Connection } from './createDatabase';
import { buildJsonObject, buildJsonRow } from './jsonRow';
import type { Page } from './paging';
import { PET_SUMMARY_FIELDS } from './petSummary';
import { matchActiveReminders } from './reminders';
import { owners, pets, reminders } from './schema';

export interface ReminderRow extends ReminderWithPet {
  diagnosis: string | null;
  medicationDurationDays: number | null;
}

export interface SectionRow extends ReminderRow {
  /** When set, this row is the earliest of that many collapsed reminders of its treatment. */
  collapsedCount: number | null;
}

const reminderRow = buildJsonRow<ReminderRow>({
  ...getTableColumns(reminders),
  pet: buildJsonObject(PET_SUMMARY_FIELDS),
  diagnosis: '(select diagnosis from treatments where id = source_treatment_id)',
  medicationDurationDays:
    '(select duration_days from treatment_medications where id = source_medication_id)',
});

export function selectReminders(
  connection: Connection,
  condition: SQL | undefined,
  page: Page,
  collapsedCount = sql<number | null>`null`,
): Promise<SectionRow[]> {
  return connection
    .select({ reminder: reminderRow, collapsedCount })
    .from(reminders)
    .innerJoin(pets, eq(pets.id, reminders.petId))
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .where(condition)
    .orderBy(reminders.dueDate)
    .limit(page.limit)
    .offset(page.offset)
    .then((rows) => rows.map((row) => ({ ...row.reminder, collapsedCount: row.collapsedCount })));
}

/** The active reminders due in `range`, with each long treatment collapsed into one row. */
export async function listSectionRows(
  connection: Connection,
  range: DateRange,
  petId: string | undefined,
  page: Page,
): Promise<SectionRow[]> {
  // SQLite evaluates these only until the page is full, so the cost does not grow with the section.
  const siblings = sql`
    from reminders as sibling indexed by reminders_by_treatment
    where sibling.source_treatment_id = reminders.source_treatment_id and sibling.status = 'active'
      and sibling.due_date >= ${range.start} and sibling.due_date < ${range.end}`;
  const isShort = sql`(select 1 ${siblings} limit 1 offset ${MAX_UNCOLLAPSED_ROW_COUNT}) is null`;
  const isFirst = sql`reminders.rowid = (select sibling.rowid ${siblings} order by sibling.due_date limit 1)`;
  const isListed = sql`(reminders.source_treatment_id is null or ${isShort} or ${isFirst})`;
  const collapsedCount = sql<number | null>`iif(${isShort}, null, (select count(*) ${siblings}))`;

  return selectReminders(
    connection,
    and(matchActiveReminders(range, petId), isListed),
    page,
    collapsedCount,
  );
}

export function listCollapsedRows(
  connection: Connection,
  range: DateRange,
  treatmentId: string,
  page: Page,
): Promise<ReminderRow[]> {
  return selectReminders(
    connection,
    and(matchActiveReminders(range), eq(reminders.sourceTreatmentId, treatmentId)),
    page,
  );
}
