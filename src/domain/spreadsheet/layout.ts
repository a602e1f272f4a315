import { foldText } from '@/domain/text';
import { findHeaderRow, joinHeaderRows } from './headerRow';
import { readHeader, type HeaderMeaning, type ImportField } from './headers';

export interface SheetRow {
  /** As the spreadsheet program shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without the empty rows. Cells are trimmed. */
  rows: SheetRow[];
}

export interface SheetColumn {
  index: number;
  header: string;
  samples: string[];
  field: ImportField;
}

export interface SheetLayout {
  headerRow: SheetRow | null;
  dataRows: SheetRow[];
  /** Without the columns that have no data. */
  columns: SheetColumn[];
}

const SAMPLE_COUNT = 3;
const SPECIES_CELL = /^((perr|gat|canin|felin|conej|lor)[oa]|h[aá]mster|hur[oó]n|ave|tortuga)$/i;
const HUMAN_SEXES = ['hombre', 'mujer'];

/** The fields that several columns can feed. */
const REPEATABLE_FIELDS: ImportField[] = ['ownerName', 'phone', 'ownerNotes', 'notes', 'ignored'];

function guessMeaning({ header, samples }: Omit<SheetColumn, 'field'>): HeaderMeaning | null {
  const meaning = readHeader(header);
  if (meaning === 'sex' && samples.some((sample) => HUMAN_SEXES.includes(foldText(sample))))
    return 'ownerNotes';
  // "Contacto" can head phones, and "Mascota" or "Animal" can head species.
  if (meaning === 'ownerName' && samples.every((sample) => /^[\d\s()+.-]{7,}$/.test(sample)))
    return 'phone';
  if (
    meaning === 'petName' &&
    samples.filter((sample) => SPECIES_CELL.test(sample)).length * 2 > samples.length
  )
    return 'species';
  const isCode = samples.every((sample) => /^\d+$/.test(sample));
  if (isCode && (meaning === 'petName' || meaning === 'ownerName')) return 'other';
  return meaning;
}

function resolveField(
  meaning: HeaderMeaning | null,
  meanings: (HeaderMeaning | null)[],
): ImportField {
  if (meaning === null || meaning === 'other') return 'notes';
  if (meaning === 'surname') return 'ownerName';
  if (meaning === 'type') return meanings.includes('species') ? 'notes' : 'species';
  if (meaning !== 'name') return meaning;
  if (!meanings.includes('petName')) return 'petName';
  return meanings.includes('ownerName') ? 'notes' : 'ownerName';
}

/** Gives `field` to one column. A column that held it alone goes to the notes. */
export function assignField(
  layout: SheetLayout,
  columnIndex: number,
  field: ImportField,
): SheetLayout {
  const columns = layout.columns.map((column): SheetColumn => {
    if (column.index === columnIndex) return { ...column, field };
    return column.field === field && !REPEATABLE_FIELDS.includes(field)
      ? { ...column, field: 'notes' }
      : column;
  });
  return { ...layout, columns };
}

function listSamples(rows: SheetRow[], columnIndex: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of rows) {
    if (cells[columnIndex]) samples.add(cells[columnIndex]);
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

export function guessLayout(sheet: Sheet, headerRow = findHeaderRow(sheet)): SheetLayout {
  const header = headerRow && joinHeaderRows(sheet, headerRow);
  const headerText = headerRow?.cells.join('');
  // A printed list repeats its header on every page.
  const dataRows = sheet.rows.filter(
    ({ rowNumber, cells }) => rowNumber > (header?.rowNumber ?? 0) && cells.join('') !== headerText,
  );
  const columnCount = dataRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const columns = Array.from({ length: columnCount }, (_, index): SheetColumn => ({
    index,
    header: header?.cells[index] ?? '',
    samples: listSamples(dataRows, index),
    field: 'notes',
  })).filter(({ samples }) => samples.length > 0);

  const meanings = columns.map(guessMeaning);
  let layout: SheetLayout = { headerRow, dataRows, columns };
  // From right to left, so that the first of two columns with the same meaning keeps the field.
  for (const column of columns.toReversed())
    layout = assignField(layout, column.index, resolveField(guessMeaning(column), meanings));
  return layout;
}

export function hasField({ columns }: SheetLayout, field: ImportField): boolean {
  return columns.some((column) => column.field === field);
}
