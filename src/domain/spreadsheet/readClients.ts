import type { LocalDate } from '@/domain/dates';
import type { Owner, Pet } from '@/domain/entities';
import type { ReportProgress } from '@/domain/progress';
import type { Region } from '@/domain/regions';
import { foldText } from '@/domain/text';
import type { ImportField } from './headers';
import type { SheetLayout } from './layout';
import { readOwnerIdentity } from './ownerCells';
import { detectConventions, readPastDate, readPetCells, type ImportedPet } from './petCells';
import { createRowReaderFactory, type ImportReport, type RowReader } from './rowReader';

export interface ImportedOwner extends Pick<Owner, 'name' | 'phone' | 'notes'> {
  lastVisitOn: LocalDate | null;
  pets: ImportedPet[];
}

export interface ClientList extends ImportReport {
  owners: ImportedOwner[];
}

interface ReadOptions {
  region: Region;
  today: LocalDate;
  /** The name of an owner or a pet whose cell is empty. */
  placeholderName: string;
}

const PROGRESS_ROW_COUNT = 100;
const TOTAL_CELL = /^(sub)?total(es)?\b/i;
const PET_DETAIL_FIELDS: ImportField[] = [
  'species',
  'breed',
  'sex',
  'birthDate',
  'age',
  'weight',
  'microchip',
  'nextVaccination',
  'warningNote',
];

/** Relatives share a phone, so it takes the name as well to identify an owner. */
export function getOwnerKey({ name, phone }: Pick<Owner, 'name' | 'phone'>): string {
  return `${foldText(name)}|${phone}`;
}

export function getPetKey({ name, species }: Pick<Pet, 'name' | 'species'>): string {
  return `${foldText(name)}|${species}`;
}

function mergeNotes(notes: string | null, addedNotes: string[]): string | null {
  const newNotes = addedNotes.filter((note) => !notes?.includes(note));
  return [notes, ...newNotes].filter(Boolean).join('\n') || null;
}

/** Two pets with one name are different animals when their rows contradict each other. */
function areDetailsCompatible(first: ImportedPet, second: ImportedPet): boolean {
  const details = ['birthDate', 'microchip', 'breed'] as const;
  const isSexCompatible =
    first.sex === second.sex || first.sex === 'unknown' || second.sex === 'unknown';
  return (
    isSexCompatible &&
    details.every(
      (detail) =>
        !first[detail] || !second[detail] || foldText(first[detail]) === foldText(second[detail]),
    )
  );
}

/** The later row's values win, as in a log of visits. */
function mergePet(pet: ImportedPet, laterPet: ImportedPet): void {
  const knownValues = Object.entries(laterPet).filter(([, value]) => value && value !== 'unknown');
  Object.assign(pet, Object.fromEntries(knownValues), {
    notes: mergeNotes(pet.notes, laterPet.notes?.split('\n') ?? []),
  });
}

/** Turns the rows of a sheet into owners with their pets. It reads no stored data. */
export async function readClients(
  layout: SheetLayout,
  { region, today, placeholderName }: ReadOptions,
  reportProgress: ReportProgress,
): Promise<ClientList> {
  const conventions = detectConventions(layout, today);
  const report: ImportReport = {
    validationErrors: [],
    assumptions: new Set(conventions.dateOrder ? [conventions.dateOrder] : []),
  };
  const createRowReader = createRowReaderFactory(layout.columns, report);
  const ownersByKey = new Map<string, ImportedOwner>();
  let previousOwner: ImportedOwner | null = null;

  function resolveOwner(row: RowReader): ImportedOwner {
    const identity = readOwnerIdentity(row, previousOwner, region, placeholderName);
    const key = getOwnerKey(identity);
    const owner = ownersByKey.get(key) ?? {
      name: identity.name,
      phone: identity.phone,
      notes: null,
      lastVisitOn: null,
      pets: [],
    };
    ownersByKey.set(key, owner);
    previousOwner = owner;

    const lastVisit = row.readValue('lastVisit', (cell) => readPastDate(cell, conventions));
    if (lastVisit && lastVisit.date > (owner.lastVisitOn ?? '')) owner.lastVisitOn = lastVisit.date;
    owner.notes = mergeNotes(owner.notes, row.takeNotes('ownerNotes'));
    return owner;
  }

  function readRow(row: RowReader): void {
    const owner = resolveOwner(row);
    const petName = row.getText('petName');
    if (!petName && !PET_DETAIL_FIELDS.some(row.getText)) {
      owner.notes = mergeNotes(owner.notes, row.takeNotes('notes'));
      return row.reportError('ownerOnly', owner.name);
    }

    if (!petName) row.reportError('missingPetName', placeholderName);
    const pet = readPetCells(row, petName || placeholderName, conventions);
    const isIdentifiable =
      pet.name !== placeholderName && (owner.name !== placeholderName || owner.phone !== null);
    const samePet =
      isIdentifiable &&
      owner.pets.find(
        (other) => getPetKey(other) === getPetKey(pet) && areDetailsCompatible(other, pet),
      );
    if (samePet) {
      mergePet(samePet, pet);
      row.reportError('repeatedPet', pet.name);
    } else {
      owner.pets.push(pet);
    }
  }

  for (const [rowIndex, sheetRow] of layout.dataRows.entries()) {
    if (rowIndex % PROGRESS_ROW_COUNT === 0)
      await reportProgress(rowIndex / layout.dataRows.length);
    const row = createRowReader(sheetRow);
    const filledCells = sheetRow.cells.filter(Boolean);
    const isTotalRow =
      TOTAL_CELL.test(filledCells[0] ?? '') &&
      !filledCells.slice(1).some((cell) => /[a-z]/i.test(cell));
    if (isTotalRow) row.reportError('skippedRow', filledCells.join(' '));
    else readRow(row);
  }
  return { ...report, owners: [...ownersByKey.values()] };
}
