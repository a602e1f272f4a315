import {
  and,
  count,
  eq,
  getTableColumns,
  gt,
  isNotNull,
  isNull,
  min,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { DateRange } from '@/domain/dates';
import type { ReminderWithPet } from '@/domain/entities';
import { MAX_UNCOLLAPSED_ROW_COUNT } from '@/domain/reminders';
import { matchAnyValue } from './conditions';
import type { Connection } from './createDatabase';
import type { Page } from './paging';
import { petSummaryColumns } from './petSummary';
import { matchActiveReminders } from './reminders';
import { owners, pets, reminders, treatmentMedications, treatments } from './schema';

export interface ReminderRow extends ReminderWithPet {
  diagnosis: string | null;
  medicationDurationDays: number | null;
}

export interface SectionRow extends ReminderRow {
  /** When set, this row is the earliest of that many collapsed reminders of its treatment. */
  collapsedCount: number | null;
}

export function selectReminders(
  connection: Connection,
  condition: SQL | undefined,
  page: Page,
): Promise<ReminderRow[]> {
  return connection
    .select({
      ...getTableColumns(reminders),
      pet: petSummaryColumns,
      diagnosis: treatments.diagnosis,
      medicationDurationDays: treatmentMedications.durationDays,
    })
    .from(reminders)
    .innerJoin(pets, eq(pets.id, reminders.petId))
    .innerJoin(owners, eq(owners.id, pets.ownerId))
    .leftJoin(treatments, eq(treatments.id, reminders.sourceTreatmentId))
    .leftJoin(treatmentMedications, eq(treatmentMedications.id, reminders.sourceMedicationId))
    .where(condition)
    .orderBy(reminders.dueDate)
    .limit(page.limit)
    .offset(page.offset);
}

/** The active reminders due in `range`, with each long treatment collapsed into one row. */
export async function listSectionRows(
  connection: Connection,
  range: DateRange,
  petId: string | undefined,
  page: Page,
): Promise<SectionRow[]> {
  const isInSection = matchActiveReminders(range, petId);
  // Beside `min`, SQLite reads a bare column from the row that holds the minimum.
  const groups = await connection
    .select({
      treatmentId: reminders.sourceTreatmentId,
      rowCount: count(),
      firstDueDate: min(reminders.dueDate),
      firstRowId: sql<number>`rowid`,
    })
    .from(reminders)
    .where(and(isInSection, isNotNull(reminders.sourceTreatmentId)))
    .groupBy(reminders.sourceTreatmentId)
    .having(gt(count(), MAX_UNCOLLAPSED_ROW_COUNT));

  const isListed = or(
    isNull(reminders.sourceTreatmentId),
    not(
      matchAnyValue(
        reminders.sourceTreatmentId,
        groups.map((group) => group.treatmentId),
      ),
    ),
    matchAnyValue(
      sql`reminders.rowid`,
      groups.map((group) => group.firstRowId),
    ),
  );
  const rows = await selectReminders(connection, and(isInSection, isListed), page);

  const collapsedCounts = new Map(groups.map((group) => [group.treatmentId, group.rowCount]));
  return rows.map((row) => ({
    ...row,
    collapsedCount: collapsedCounts.get(row.sourceTreatmentId) ?? null,
  }));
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
