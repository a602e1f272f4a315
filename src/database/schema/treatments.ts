import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Medication } from '@/domain/entities';
import { petReference } from './patients';

export const treatments = sqliteTable(
  'treatments',
  {
    id: text('id').primaryKey(),
    ...petReference,
    diagnosis: text('diagnosis').notNull(),
    startDate: text('start_date').notNull(),
    notes: text('notes'),
    suspendedOn: text('suspended_on'),
    hasOmittedReminders: integer('has_omitted_reminders', { mode: 'boolean' }).notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('treatments_by_pet').on(table.petId, table.startDate)],
);

export const treatmentMedications = sqliteTable(
  'treatment_medications',
  {
    id: text('id').primaryKey(),
    treatmentId: text('treatment_id')
      .notNull()
      .references(() => treatments.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    name: text('name').notNull(),
    dose: text('dose').notNull(),
    frequencyHours: integer('frequency_hours').notNull(),
    durationDays: integer('duration_days').notNull(),
  },
  (table) => [index('treatment_medications_by_treatment').on(table.treatmentId, table.position)],
);

export const treatmentTemplates = sqliteTable('treatment_templates', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  diagnosis: text('diagnosis').notNull(),
  medications: text('medications', { mode: 'json' }).$type<Medication[]>().notNull(),
  sortKey: text('sort_key').notNull(),
});
