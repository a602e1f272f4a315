import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { SEXES, SPECIES } from '@/domain/entities';

// SQLite folds only ASCII, so `sortKey` and `searchText` store the folded forms.

export const owners = sqliteTable(
  'owners',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    phone: text('phone'),
    notes: text('notes'),
    createdAt: text('created_at').notNull(),
    lastVisitAt: text('last_visit_at'),
    lastVisitStart: text('last_visit_start'),
    importedLastVisitAt: text('imported_last_visit_at'),
    lastContactedAt: text('last_contacted_at'),
    sortKey: text('sort_key').notNull(),
    searchText: text('search_text').notNull(),
  },
  (table) => [
    index('owners_by_name').on(table.sortKey, table.searchText),
    index('owners_by_phone').on(table.phone),
    index('owners_by_last_visit').on(table.lastVisitStart),
  ],
);

export const pets = sqliteTable(
  'pets',
  {
    id: text('id').primaryKey(),
    ownerId: text('owner_id')
      .notNull()
      .references(() => owners.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    species: text('species', { enum: SPECIES }).notNull(),
    breed: text('breed'),
    sex: text('sex', { enum: SEXES }).notNull(),
    birthDate: text('birth_date'),
    isBirthDateEstimated: integer('is_birth_date_estimated', { mode: 'boolean' }).notNull(),
    warningNote: text('warning_note'),
    microchip: text('microchip'),
    notes: text('notes'),
    deceasedOn: text('deceased_on'),
    createdAt: text('created_at').notNull(),
    sortKey: text('sort_key').notNull(),
    /** Includes the owner's name and phone, so that a search reads one index and needs no join. */
    searchText: text('search_text').notNull(),
  },
  (table) => [
    index('pets_by_name').on(table.sortKey, table.searchText),
    index('pets_by_owner').on(table.ownerId, table.deceasedOn),
    index('deceased_pets')
      .on(table.id, table.deceasedOn)
      .where(sql`deceased_on is not null`),
  ],
);

/** The column of every table whose rows are deleted with their pet. */
export const petReference = {
  petId: text('pet_id')
    .notNull()
    .references(() => pets.id, { onDelete: 'cascade' }),
};

export const petPhotos = sqliteTable('pet_photos', {
  petId: text('pet_id')
    .primaryKey()
    .references(() => pets.id, { onDelete: 'cascade' }),
  jpegBase64: text('jpeg_base64').notNull(),
});
