import {
  index,
  integer,
  real,
  sqliteTable,
  text,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import { APPOINTMENT_STATUSES, type Service } from '@/domain/entities';
import { petReference } from './patients';

export const appointments = sqliteTable(
  'appointments',
  {
    id: text('id').primaryKey(),
    ...petReference,
    start: text('start').notNull(),
    durationMin: integer('duration_min').notNull(),
    services: text('services', { mode: 'json' }).$type<Service[]>().notNull(),
    status: text('status', { enum: APPOINTMENT_STATUSES }).notNull(),
    notes: text('notes'),
    confirmedAt: text('confirmed_at'),
    attendedAt: text('attended_at'),
    isNoShow: integer('is_no_show', { mode: 'boolean' }).notNull().default(false),
    priceMinorUnits: integer('price_minor_units'),
    isPaid: integer('is_paid', { mode: 'boolean' }).notNull().default(false),
    hasVisitSummary: integer('has_visit_summary', { mode: 'boolean' }).notNull().default(false),
    sourceAppointmentId: text('source_appointment_id').references(
      (): AnySQLiteColumn => appointments.id,
      { onDelete: 'set null' },
    ),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('appointments_by_start').on(table.start),
    index('appointments_by_status').on(table.status, table.start),
    index('appointments_by_pet').on(table.petId, table.start),
    index('appointments_by_services').on(table.services, table.start, table.priceMinorUnits),
    index('appointments_by_source').on(table.sourceAppointmentId),
  ],
);

export const weightMeasurements = sqliteTable(
  'weight_measurements',
  {
    id: text('id').primaryKey(),
    ...petReference,
    measuredOn: text('measured_on').notNull(),
    weightKg: real('weight_kg').notNull(),
    appointmentId: text('appointment_id').references(() => appointments.id, {
      onDelete: 'set null',
    }),
  },
  (table) => [
    index('weight_measurements_by_pet').on(table.petId, table.measuredOn),
    index('weight_measurements_by_appointment').on(table.appointmentId),
  ],
);
