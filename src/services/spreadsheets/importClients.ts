import {
  deleteImportedRows,
  listOwnersWithPets,
  updateImportedLastVisit,
} from '@/database/clientRows';
import type { Connection } from '@/database/createDatabase';
import { insertRows } from '@/database/insertRows';
import { buildOwnerIndexColumns } from '@/database/owners';
import { buildPetIndexColumns } from '@/database/pets';
import { insertReminders, type NewReminder } from '@/database/reminders';
import { owners, pets, weightMeasurements } from '@/database/schema';
import { getSettings } from '@/database/settings';
import type { ServiceDependencies } from '@/dependencies/appDependencies';
import { joinDateAndTime, toLocalDate } from '@/domain/dates';
import type { Owner, Pet, WeightMeasurement } from '@/domain/entities';
import { scaleProgress, type ReportProgress } from '@/domain/progress';
import type { Region } from '@/domain/regions';
import { SUGGESTED_INTERVAL_DAYS } from '@/domain/reminders';
import { getOwnerKey, getPetKey } from '@/domain/spreadsheet/identity';
import type { SheetLayout } from '@/domain/spreadsheet/layout';
import type { ImportedPet } from '@/domain/spreadsheet/petCells';
import { readClients, type ClientList, type ImportedOwner } from '@/domain/spreadsheet/readClients';
import { t } from '@/i18n';
import { assertQuotaAvailable } from '@/services/planLimits';
import type { WriteContext } from '@/services/runWrite';

interface ImportCounts {
  owners: number;
  pets: number;
  reminders: number;
}

export interface ImportPreview {
  clients: ClientList;
  /** The region that the phones were read in. */
  region: Region;
  counts: ImportCounts;
  /** Pets of the file that are already stored. */
  existingPetCount: number;
}

export interface ImportRequest {
  clients: ClientList;
  reportProgress: ReportProgress;
}

/** What an import wrote, which is also what `undoImport` needs. */
export interface ImportResult {
  counts: ImportCounts;
  createdOwnerIds: string[];
  createdPetIds: string[];
  previousOwners: Pick<Owner, 'id' | 'importedLastVisitAt'>[];
}

interface OwnerAddition {
  owner: ImportedOwner;
  storedOwner: Owner | undefined;
  newPets: ImportedPet[];
}

/** Leaves out what is already stored, so that importing a file twice adds nothing. */
async function findAdditions(
  connection: Connection,
  clients: ClientList,
): Promise<OwnerAddition[]> {
  const unnamedOwnerKey = getOwnerKey({ name: t('spreadsheets.unnamed'), phone: null });

  /** Without an owner, a name alone does not identify a pet. */
  function getStoredPetKey(ownerKey: string, pet: Pet | ImportedPet): string {
    const details = ownerKey === unnamedOwnerKey ? [pet.breed, pet.microchip] : [];
    return [ownerKey, getPetKey(pet), ...details].join('|');
  }

  const storedOwners = new Map<string, Owner>();
  const unmatchedPetCounts = new Map<string, number>();
  for (const { owner, pet } of await listOwnersWithPets(connection)) {
    const ownerKey = getOwnerKey(owner);
    storedOwners.set(ownerKey, owner);
    const key = pet && getStoredPetKey(ownerKey, pet);
    if (key) unmatchedPetCounts.set(key, (unmatchedPetCounts.get(key) ?? 0) + 1);
  }

  return clients.owners.map((owner) => {
    const ownerKey = getOwnerKey(owner);
    const newPets: ImportedPet[] = [];
    for (const pet of owner.pets) {
      const key = getStoredPetKey(ownerKey, pet);
      const unmatchedCount = unmatchedPetCounts.get(key) ?? 0;
      if (unmatchedCount > 0) unmatchedPetCounts.set(key, unmatchedCount - 1);
      else newPets.push(pet);
    }
    return { owner, storedOwner: storedOwners.get(ownerKey), newPets };
  });
}

function countAdditions(additions: OwnerAddition[]): ImportCounts {
  const newPets = additions.flatMap((addition) => addition.newPets);
  return {
    pets: newPets.length,
    owners: additions.filter(({ storedOwner }) => !storedOwner).length,
    reminders: newPets.filter((pet) => pet.nextVaccinationOn).length,
  };
}

export async function previewImport(
  { database, clock }: ServiceDependencies,
  layout: SheetLayout,
  reportProgress: ReportProgress,
): Promise<ImportPreview> {
  const { region } = await database.runQuery(getSettings);
  const clients = await readClients(
    layout,
    {
      region,
      today: toLocalDate(clock.getCurrentDate()),
      placeholderName: t('spreadsheets.unnamed'),
      isOwnExport:
        layout.headerRow?.cells.join() ===
        t('spreadsheets.export.petHeaders', { returnObjects: true }).join(),
    },
    reportProgress,
  );
  const counts = countAdditions(
    await database.runQuery((connection) => findAdditions(connection, clients)),
  );
  return {
    clients,
    region,
    counts,
    existingPetCount: clients.owners.flatMap((owner) => owner.pets).length - counts.pets,
  };
}

export async function importClients(
  context: WriteContext,
  { clients, reportProgress }: ImportRequest,
): Promise<ImportResult> {
  const { connection, now, today, createId } = context;
  await reportProgress(0);
  const additions = await findAdditions(connection, clients);
  const counts = countAdditions(additions);
  await assertQuotaAvailable(context, 'pets', counts.pets);
  await assertQuotaAvailable(context, 'reminders', counts.reminders);

  const ownerRows: (typeof owners.$inferSelect)[] = [];
  const petRows: (typeof pets.$inferSelect)[] = [];
  const weights: WeightMeasurement[] = [];
  const newReminders: NewReminder[] = [];
  const previousOwners: ImportResult['previousOwners'] = [];
  const reminderTitle = t('reminders.suggestedTitles.vaccination');

  for (const [index, { owner, storedOwner, newPets }] of additions.entries()) {
    await reportProgress((0.6 * index) / additions.length);
    const { name, phone, notes, lastVisitOn } = owner;
    const ownerId = storedOwner?.id ?? createId();
    const lastVisitAt = lastVisitOn && joinDateAndTime(lastVisitOn, '00:00');
    const ownerIndexColumns = buildOwnerIndexColumns(owner);
    if (!storedOwner) {
      ownerRows.push({
        id: ownerId,
        name,
        phone,
        notes,
        createdAt: now,
        lastVisitAt,
        lastVisitStart: lastVisitAt,
        importedLastVisitAt: lastVisitAt,
        lastContactedAt: null,
        ...ownerIndexColumns,
      });
    } else if (lastVisitAt && lastVisitAt > (storedOwner.lastVisitAt ?? '')) {
      previousOwners.push(storedOwner);
      await updateImportedLastVisit(connection, ownerId, lastVisitAt);
    }

    for (const { weightKg, nextVaccinationOn, ...pet } of newPets) {
      const petId = createId();
      petRows.push({
        ...pet,
        id: petId,
        ownerId,
        createdAt: now,
        ...buildPetIndexColumns(pet, ownerIndexColumns),
      });
      if (weightKg)
        weights.push({ id: createId(), petId, measuredOn: today, weightKg, appointmentId: null });
      if (nextVaccinationOn)
        newReminders.push({
          id: createId(),
          petId,
          type: 'vaccination',
          title: reminderTitle,
          dueDate: nextVaccinationOn,
          intervalDays: SUGGESTED_INTERVAL_DAYS.vaccination,
        });
    }
  }

  await insertRows(connection, owners, ownerRows, scaleProgress(reportProgress, 0.6, 0.7));
  await insertRows(connection, pets, petRows, scaleProgress(reportProgress, 0.7, 0.9));
  await insertRows(connection, weightMeasurements, weights, scaleProgress(reportProgress, 0.9, 1));
  await insertReminders(connection, newReminders);
  return {
    counts,
    createdOwnerIds: ownerRows.map(({ id }) => id),
    createdPetIds: petRows.map(({ id }) => id),
    previousOwners,
  };
}

export async function undoImport(
  { connection }: WriteContext,
  result: ImportResult,
): Promise<void> {
  await deleteImportedRows(connection, result.createdOwnerIds, result.createdPetIds);
  for (const { id, importedLastVisitAt } of result.previousOwners)
    await updateImportedLastVisit(connection, id, importedLastVisitAt);
}
