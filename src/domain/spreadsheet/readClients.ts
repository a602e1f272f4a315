import type { LocalDate } from '@/domain/dates';
import type { Owner } from '@/domain/entities';
import type { ReportProgress } from '@/domain/progress';
import type { Region } from '@/domain/regions';
import { foldText } from '@/domain/text';
import { readHeader, type ImportField } from './headers';
import { areDetailsCompatible, getOwnerKey, getPetKey, mergeNotes, mergePet } from './identity';
import type { SheetLayout } from './layout';
import { readOwnerIdentity } from './ownerCells';
import { detectConventions, readPastDate, readPetCells, type ImportedPet } from './petCells';
import { createRowReaderFactory, type ImportReport, type RowReader } from './rowReader';
import { isBlankCell } from './valueCells';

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
  /** Trufa's own export has one row per pet and nothing else, so no row is merged or skipped. */
  isOwnExport?: boolean;
}

const PROGRESS_ROW_COUNT = 100;
/** A total, a page footer, or a heading such as "Gatos". */
const DECORATION_ROW =
  /^((sub)?total(es)?\b[a-z :]*\d{0,6}( [a-z]+)?[\d .,]*|(pagina|impreso|generado)\b.*|perros|gatos)$/;
/** A row of sums, which can also add up the phone column. */
const SUM_ROW = /^(sub)?total(es)?:?[\d .,]*$/;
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

function isDecorationRow(row: RowReader, foldedText: string): boolean {
  return SUM_ROW.test(foldedText) || (row.isEmpty('phone') && DECORATION_ROW.test(foldedText));
}

/** Turns the rows of a sheet into owners with their pets. It reads no stored data. */
export async function readClients(
  layout: SheetLayout,
  { region, today, placeholderName, isOwnExport }: ReadOptions,
  reportProgress: ReportProgress,
): Promise<ClientList> {
  const conventions = detectConventions(layout, today);
  const report: ImportReport = {
    validationErrors: [],
    assumptions: new Set(conventions.dateOrder ? [conventions.dateOrder] : []),
  };
  const createRowReader = createRowReaderFactory(layout.columns, report);
  const ownersByKey = new Map<string, ImportedOwner>();
  const ownersByName = new Map<string, ImportedOwner>();
  const extraPetColumns = layout.columns.filter(
    ({ field, header }) =>
      field === 'notes' && readHeader(header) === 'petName' && /\d/.test(header),
  );
  let previousOwner: ImportedOwner | null = null;

  function resolveOwner(row: RowReader): ImportedOwner {
    const namesake =
      row.isEmpty('phone') && !isOwnExport && ownersByName.get(foldText(row.getText('ownerName')));
    if (namesake && namesake.phone) row.addAssumption('ownerByName');
    const identity =
      namesake ||
      readOwnerIdentity(row, isOwnExport ? null : previousOwner, region, placeholderName);
    const key = getOwnerKey(identity);
    const owner = ownersByKey.get(key) ?? {
      name: identity.name,
      phone: identity.phone,
      notes: null,
      lastVisitOn: null,
      pets: [],
    };
    ownersByKey.set(key, owner);
    ownersByName.set(foldText(owner.name), owner);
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
      !isOwnExport &&
      pet.name !== placeholderName &&
      (owner.name !== placeholderName || owner.phone !== null);
    const samePet =
      isIdentifiable &&
      owner.pets.find(
        (other) => getPetKey(other) === getPetKey(pet) && areDetailsCompatible(other, pet),
      );
    if (samePet) {
      const visitDate = readPastDate(row.getText('lastVisit'), conventions)?.date;
      mergePet(samePet, pet, visitDate !== undefined && visitDate !== owner.lastVisitOn);
      row.reportError('repeatedPet', pet.name);
    } else {
      owner.pets.push(pet);
    }
  }

  for (const [rowIndex, sheetRow] of layout.dataRows.entries()) {
    if (rowIndex % PROGRESS_ROW_COUNT === 0)
      await reportProgress(rowIndex / layout.dataRows.length);
    if (!isOwnExport && sheetRow.cells.every(isBlankCell)) continue;
    const row = createRowReader(sheetRow);
    const rowText = sheetRow.cells.filter(Boolean).join(' ');
    if (!isOwnExport && isDecorationRow(row, foldText(rowText))) {
      row.reportError('skippedRow', rowText);
      continue;
    }
    readRow(row);
    for (const { index, header } of extraPetColumns) {
      const cell = sheetRow.cells[index];
      if (cell) row.reportError('extraPet', cell, header);
    }
  }
  return { ...report, owners: [...ownersByKey.values()] };
}
