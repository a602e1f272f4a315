CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`pet_id` text NOT NULL,
	`start` text NOT NULL,
	`duration_min` integer NOT NULL,
	`services` text NOT NULL,
	`status` text NOT NULL,
	`notes` text,
	`confirmed_at` text,
	`attended_at` text,
	`is_no_show` integer DEFAULT false NOT NULL,
	`price_minor_units` integer,
	`is_paid` integer DEFAULT false NOT NULL,
	`has_visit_summary` integer DEFAULT false NOT NULL,
	`source_appointment_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`source_appointment_id`) REFERENCES `appointments`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `appointments_by_start` ON `appointments` (`start`);--> statement-breakpoint
CREATE INDEX `appointments_by_status` ON `appointments` (`status`,`start`);--> statement-breakpoint
CREATE INDEX `appointments_by_pet` ON `appointments` (`pet_id`,`start`);--> statement-breakpoint
CREATE INDEX `appointments_by_services` ON `appointments` (`services`,`start`,`price_minor_units`);--> statement-breakpoint
CREATE INDEX `appointments_by_source` ON `appointments` (`source_appointment_id`);--> statement-breakpoint
CREATE TABLE `weight_measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`pet_id` text NOT NULL,
	`measured_on` text NOT NULL,
	`weight_kg` real NOT NULL,
	`appointment_id` text,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`appointment_id`) REFERENCES `appointments`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `weight_measurements_by_pet` ON `weight_measurements` (`pet_id`,`measured_on`);--> statement-breakpoint
CREATE INDEX `weight_measurements_by_appointment` ON `weight_measurements` (`appointment_id`);--> statement-breakpoint
CREATE TABLE `care_records` (
	`id` text PRIMARY KEY NOT NULL,
	`pet_id` text NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`title_key` text NOT NULL,
	`performed_on` text NOT NULL,
	`lot_number` text,
	`next_due_date` text,
	`reminder_id` text,
	`previous_due_date` text,
	`previous_interval_days` integer,
	`appointment_id` text,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`reminder_id`) REFERENCES `reminders`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`appointment_id`) REFERENCES `appointments`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `care_records_identity` ON `care_records` (`pet_id`,`type`,`title_key`,`performed_on`);--> statement-breakpoint
CREATE INDEX `care_records_by_type` ON `care_records` (`type`,`performed_on`);--> statement-breakpoint
CREATE INDEX `care_records_with_lot` ON `care_records` (`type`,`title_key`,`performed_on`) WHERE lot_number is not null;--> statement-breakpoint
CREATE INDEX `care_records_by_reminder` ON `care_records` (`reminder_id`);--> statement-breakpoint
CREATE INDEX `care_records_by_appointment` ON `care_records` (`appointment_id`,`type`,`performed_on`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`pet_id` text NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`due_date` text NOT NULL,
	`interval_days` integer NOT NULL,
	`status` text NOT NULL,
	`source_treatment_id` text,
	`source_medication_id` text,
	`treatment_day_index` integer,
	`is_rest_day` integer DEFAULT false NOT NULL,
	`completed_at` text,
	`message_sent_at` text,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`source_treatment_id`) REFERENCES `treatments`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`source_medication_id`) REFERENCES `treatment_medications`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `reminders_by_due_date` ON `reminders` (`status`,`due_date`,`pet_id`,`is_rest_day`,`source_medication_id`,`message_sent_at`);--> statement-breakpoint
CREATE INDEX `reminders_by_pet` ON `reminders` (`pet_id`,`status`,`due_date`);--> statement-breakpoint
CREATE INDEX `reminders_by_treatment` ON `reminders` (`source_treatment_id`,`status`,`due_date`);--> statement-breakpoint
CREATE INDEX `reminders_by_medication` ON `reminders` (`source_medication_id`,`status`,`due_date`,`is_rest_day`);--> statement-breakpoint
CREATE TABLE `owners` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`notes` text,
	`created_at` text NOT NULL,
	`last_visit_at` text,
	`last_visit_start` text,
	`imported_last_visit_at` text,
	`last_contacted_at` text,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `owners_by_name` ON `owners` (`sort_key`,`search_text`);--> statement-breakpoint
CREATE INDEX `owners_by_phone` ON `owners` (`phone`);--> statement-breakpoint
CREATE INDEX `owners_by_last_visit` ON `owners` (`last_visit_start`);--> statement-breakpoint
CREATE TABLE `pet_photos` (
	`pet_id` text PRIMARY KEY NOT NULL,
	`jpeg_base64` text NOT NULL,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pets` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`name` text NOT NULL,
	`species` text NOT NULL,
	`breed` text,
	`sex` text NOT NULL,
	`birth_date` text,
	`is_birth_date_estimated` integer NOT NULL,
	`warning_note` text,
	`microchip` text,
	`notes` text,
	`deceased_on` text,
	`created_at` text NOT NULL,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `owners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pets_by_name` ON `pets` (`sort_key`,`search_text`);--> statement-breakpoint
CREATE INDEX `pets_by_owner` ON `pets` (`owner_id`,`deceased_on`);--> statement-breakpoint
CREATE INDEX `deceased_pets` ON `pets` (`id`,`deceased_on`) WHERE deceased_on is not null;--> statement-breakpoint
CREATE TABLE `message_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`practice_name` text DEFAULT '' NOT NULL,
	`practitioner_name` text DEFAULT '' NOT NULL,
	`license_number` text DEFAULT '' NOT NULL,
	`practice_phone` text DEFAULT '' NOT NULL,
	`region` text NOT NULL,
	`opening_time` text DEFAULT '09:00' NOT NULL,
	`closing_time` text DEFAULT '19:00' NOT NULL,
	`notify_hour` integer DEFAULT 8 NOT NULL,
	`has_appointment_alerts` integer DEFAULT true NOT NULL,
	`inactive_days` integer DEFAULT 90 NOT NULL,
	`has_completed_onboarding` integer DEFAULT false NOT NULL,
	`last_backup_at` text,
	`backup_prompt_dismissed_on` text
);
--> statement-breakpoint
CREATE TABLE `replaced_entries` (
	`name` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `treatment_medications` (
	`id` text PRIMARY KEY NOT NULL,
	`treatment_id` text NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`dose` text NOT NULL,
	`frequency_hours` integer NOT NULL,
	`duration_days` integer NOT NULL,
	FOREIGN KEY (`treatment_id`) REFERENCES `treatments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `treatment_medications_by_treatment` ON `treatment_medications` (`treatment_id`,`position`);--> statement-breakpoint
CREATE TABLE `treatment_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`diagnosis` text NOT NULL,
	`medications` text NOT NULL,
	`sort_key` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `treatments` (
	`id` text PRIMARY KEY NOT NULL,
	`pet_id` text NOT NULL,
	`diagnosis` text NOT NULL,
	`start_date` text NOT NULL,
	`notes` text,
	`suspended_on` text,
	`has_omitted_reminders` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `treatments_by_pet` ON `treatments` (`pet_id`,`start_date`);