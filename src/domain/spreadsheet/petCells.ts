import { isCatBreed } from '@/domain/breeds';
import type { LocalDate } from '@/domain/dates';
import type { Pet, Sex } from '@/domain/entities';
import { foldText } from '@/domain/text';
import { detectDateOrder, readDateCell, type DateOrder, type DateReading } from './dateCells';
import type { ImportField } from './headers';
import type { SheetLayout } from './layout';
import type { RowReader } from './rowReader';
import {
  isTruncatedNumber,
  readAgeCell,
  readSexCell,
  readSexOfSpeciesCell,
  readSpeciesCell,
  readWeightCell,
} from './valueCells';

export interface ImportedPet extends Omit<Pet, 'id' | 'ownerId' | 'createdAt'> {
  weightKg: number | null;
  nextVaccinationOn: LocalDate | null;
}

/** What a single cell cannot tell, and the rest of its column does. */
export interface SheetConventions {
  today: LocalDate;
  dateOrder: DateOrder | null;
  hasEnglishInitials: boolean;
  /** Only beside "Perra" or "Gata" does "Perro" mean a male. */
  hasGenderedSpecies: boolean;
}

const DATE_FIELDS: ImportField[] = ['birthDate', 'lastVisit', 'nextVaccination', 'deceasedOn'];

export function detectConventions(
  { columns, dataRows }: SheetLayout,
  today: LocalDate,
): SheetConventions {
  function listDistinctCells(fields: ImportField[]): string[] {
    const matchingColumns = columns.filter(({ field }) => fields.includes(field));
    return [
      ...new Set(
        matchingColumns.flatMap(({ index }) => dataRows.map(({ cells }) => cells[index] ?? '')),
      ),
    ];
  }

  const speciesCells = listDistinctCells(['species']);
  return {
    today,
    dateOrder: detectDateOrder(listDistinctCells(DATE_FIELDS)),
    hasEnglishInitials: speciesCells.some((cell) => cell.toLowerCase() === 'd'),
    hasGenderedSpecies: speciesCells.some((cell) => readSexOfSpeciesCell(cell) === 'f'),
  };
}

/** An estimate within the current month or year can fall after today, and is moved back to it. */
export function readPastDate(
  cell: string,
  { dateOrder, today }: SheetConventions,
): DateReading | null {
  const reading = readDateCell(cell, dateOrder ?? 'dayFirst');
  if (!reading || reading.date <= today) return reading;
  return reading.isEstimated && reading.date.startsWith(today.slice(0, 4))
    ? { ...reading, date: today }
    : null;
}

function readBirth(
  row: RowReader,
  conventions: SheetConventions,
): Pick<Pet, 'birthDate' | 'isBirthDateEstimated'> {
  // People write an age in the date column, and a date in the age column.
  function parseDateOrAge(cell: string, header: string): DateReading | null {
    const reading = readPastDate(cell, conventions);
    if (reading) return reading;
    const date = readAgeCell(cell, header, conventions.today);
    return date ? { date, isEstimated: true } : null;
  }

  const birth = row.readValue('birthDate', parseDateOrAge) ?? row.readValue('age', parseDateOrAge);
  if (birth?.isEstimated) row.addAssumption('estimatedBirth');
  return { birthDate: birth?.date ?? null, isBirthDateEstimated: birth?.isEstimated ?? false };
}

function readSpeciesAndBreed(
  row: RowReader,
  { hasEnglishInitials }: SheetConventions,
): Pick<Pet, 'species' | 'breed'> {
  const speciesText = row.getText('species');
  const breed = row.getText('breed') || null;
  if (!speciesText) {
    row.addAssumption('speciesFromBreed');
    const isCat = breed && (isCatBreed(breed) || readSpeciesCell(breed, false) === 'cat');
    return { species: isCat ? 'cat' : 'dog', breed };
  }

  if (speciesText.toLowerCase() === 'c' && !hasEnglishInitials) row.addAssumption('initialCIsDog');
  const species = readSpeciesCell(speciesText, hasEnglishInitials);
  if (species !== 'other' && speciesText.includes(' ')) row.keepInNotes(speciesText, '');
  // For another species, the breed field says which animal it is.
  const namesAnimal = species === 'other' && !/^(otr[oa]s?|other)$/i.test(speciesText);
  return { species, breed: namesAnimal ? `${speciesText} ${breed ?? ''}`.trim() : breed };
}

function readSex(row: RowReader, { hasGenderedSpecies }: SheetConventions): Sex {
  const sex = row.readValue('sex', readSexCell);
  if (row.getText('sex')) return sex ?? 'unknown';
  const statedSex = readSexCell(row.getText('species').split(' ')[1] ?? '');
  if (statedSex) return statedSex;
  const impliedSex = hasGenderedSpecies ? readSexOfSpeciesCell(row.getText('species')) : null;
  if (impliedSex) row.addAssumption('sexFromSpecies');
  return impliedSex ?? 'unknown';
}

function readDeceasedOn(row: RowReader, conventions: SheetConventions): LocalDate | null {
  const text = foldText(row.getText('deceasedOn'));
  if (/^(no|n|0|falso|false)$/.test(text)) return null;
  if (!/^(si|s|x|1|yes|verdadero|true|fallecid[oa])$/.test(text))
    return row.readValue('deceasedOn', (cell) => readPastDate(cell, conventions))?.date ?? null;
  row.addAssumption('deceasedToday');
  return conventions.today;
}

export function readPetCells(
  row: RowReader,
  name: string,
  conventions: SheetConventions,
): ImportedPet {
  const deceasedOn = readDeceasedOn(row, conventions);
  const nextVaccination = row.readValue('nextVaccination', (cell) =>
    readDateCell(cell, conventions.dateOrder ?? 'dayFirst'),
  );
  if (nextVaccination?.isEstimated) row.addAssumption('estimatedDate');

  return {
    name,
    ...readSpeciesAndBreed(row, conventions),
    sex: readSex(row, conventions),
    ...readBirth(row, conventions),
    weightKg: row.readValue('weight', readWeightCell),
    microchip: row.readValue('microchip', (cell) =>
      /\d/.test(cell) && !isTruncatedNumber(cell) ? cell : null,
    ),
    warningNote: row.getText('warningNote') || null,
    deceasedOn,
    nextVaccinationOn: deceasedOn ? null : (nextVaccination?.date ?? null),
    // Last, so that it includes every cell that could not be read.
    notes: row.takeNotes('notes').join('\n') || null,
  };
}
