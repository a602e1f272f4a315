import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { CARE_TYPES, REMINDER_STATUSES, REMINDER_TYPES } from '@/domain/entities';
import { appointments } from './appointments';
import { petReference } from './patients';
import { treatmentMedications, treatments } from './treatments';

export const reminders = sqliteTable(
  'reminders',
  {
    id: text('id').primaryKey(),
    ...petReference,
    type: text('type', { enum: REMINDER_TYPES }).notNull(),
    title: text('title').notNull(),
    dueDate: text('due_date').notNull(),
    intervalDays: integer('interval_days').notNull(),
    status: text('status', { enum: REMINDER_STATUSES }).notNull(),
    sourceTreatmentId: text('source_treatment_id').references(() => treatments.id, {
      onDelete: 'set null',
    }),
    sourceMedicationId: text('source_medication_id').references(() => treatmentMedications.id, {
      onDelete: 'set null',
    }),
    treatmentDayIndex: integer('treatment_day_index'),
    isRestDay: integer('is_rest_day', { mode: 'boolean' }).notNull().default(false),
    completedAt: text('completed_at'),
    messageSentAt: text('message_sent_at'),
  },
  (table) => [
    // The trailing columns let the counts and the send progress read only the index.
    index('reminders_by_due_date').on(
      table.status,
      table.dueDate,
      table.petId,
      table.isRestDay,
      table.sourceMedicationId,
      table.messageSentAt,
    ),
    index('reminders_by_pet').on(table.petId, table.status, table.dueDate),
    index('reminders_by_treatment').on(table.sourceTreatmentId, table.status, table.dueDate),
    index('reminders_by_medication').on(
      table.sourceMedicationId,
      table.status,
      table.dueDate,
      table.isRestDay,
    ),
  ],
);

export const careRecords = sqliteTable(
  'care_records',
  {
    id: text('id').primaryKey(),
    ...petReference,
    type: text('type', { enum: CARE_TYPES }).notNull(),
    title: text('title').notNull(),
    /** `foldText(title)`: titles that differ only in case or accents name the same care. */
    titleKey: text('title_key').notNull(),
    performedOn: text('performed_on').notNull(),
    lotNumber: text('lot_number'),
    nextDueDate: text('next_due_date'),
    reminderId: text('reminder_id').references(() => reminders.id, { onDelete: 'set null' }),
    previousDueDate: text('previous_due_date'),
    previousIntervalDays: integer('previous_interval_days'),
    appointmentId: text('appointment_id').references(() => appointments.id, {
      onDelete: 'set null',
    }),
  },
  (table) => [
    uniqueIndex('care_records_identity').on(
      table.petId,
      table.type,
      table.titleKey,
      table.performedOn,
    ),
    index('care_records_by_type').on(table.type, table.performedOn),
    index('care_records_with_lot')
      .on(table.type, table.titleKey, table.performedOn)
      .where(sql`lot_number is not null`),
    index('care_records_by_reminder').on(table.reminderId),
    index('care_records_by_appointment').on(table.appointmentId, table.type, table.performedOn),
  ],
);
