import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { MESSAGE_TEMPLATE_IDS } from '@/domain/entities';
import { REGIONS } from '@/domain/regions';

/** Holds one row, whose `id` is 1. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  practiceName: text('practice_name').notNull().default(''),
  practitionerName: text('practitioner_name').notNull().default(''),
  licenseNumber: text('license_number').notNull().default(''),
  practicePhone: text('practice_phone').notNull().default(''),
  region: text('region', { enum: REGIONS }).notNull(),
  openingTime: text('opening_time').notNull().default('09:00'),
  closingTime: text('closing_time').notNull().default('19:00'),
  notifyHour: integer('notify_hour').notNull().default(8),
  hasAppointmentAlerts: integer('has_appointment_alerts', { mode: 'boolean' })
    .notNull()
    .default(true),
  inactiveDays: integer('inactive_days').notNull().default(90),
  hasCompletedOnboarding: integer('has_completed_onboarding', { mode: 'boolean' })
    .notNull()
    .default(false),
  lastBackupAt: text('last_backup_at'),
  backupPromptDismissedOn: text('backup_prompt_dismissed_on'),
});

/** Holds only the templates that the user has edited. */
export const messageTemplates = sqliteTable('message_templates', {
  id: text('id', { enum: MESSAGE_TEMPLATE_IDS }).primaryKey(),
  body: text('body').notNull(),
});
