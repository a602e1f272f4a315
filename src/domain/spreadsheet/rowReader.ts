import type { DateOrder } from './dateCells';
import { foldHeader, IMPORT_FIELDS, readHeader, type ImportField } from './headers';
import type { SheetColumn, SheetRow } from './layout';
import { isBlankCell } from './valueCells';

type Assumption =
  | DateOrder
  | 'ownerFromAbove'
  | 'noOwner'
  | 'ownerByName'
  | 'estimatedDate'
  | 'deceasedToday'
  | 'speciesFromBreed'
  | 'initialCIsDog'
  | 'sexFromSpecies'
  | 'estimatedBirth';

interface ValidationError {
  rowNumber: number;
  reason:
    | 'unreadableCell'
    | 'suspiciousPhone'
    | 'missingPetName'
    | 'ownerOnly'
    | 'repeatedPet'
    | 'extraPet'
    | 'skippedRow';
  header: string;
  value: string;
}

/** What the reading of a whole sheet reports to the user. */
export interface ImportReport {
  validationErrors: ValidationError[];
  assumptions: Set<Assumption>;
}

/** Reads the cells of one row, and collects as notes what cannot be stored in a field. */
export interface RowReader {
  /** The field's cells, joined. Empty when they are blank. */
  getText(field: ImportField): string;
  /** True when nothing is written in the field, not even a dash. */
  isEmpty(field: ImportField): boolean;
  /** The first cell that `parse` accepts. The other cells are kept in the notes. */
  readValue<Value>(
    field: ImportField,
    parse: (cell: string, header: string) => Value | null,
  ): Value | null;
  keepInNotes(text: string, header: string): void;
  /** The cells of `field`, and the notes collected since the last call. */
  takeNotes(field: 'notes' | 'ownerNotes'): string[];
  reportError(reason: ValidationError['reason'], value: string, header?: string): void;
  addAssumption(assumption: Assumption): void;
}

interface Cell {
  header: string;
  text: string;
}

function isMobileColumn({ field, header }: SheetColumn): boolean {
  return field === 'phone' && /movil|cel|whats|wsp|mobile/.test(foldHeader(header));
}

function formatNote({ header, text }: Cell): string {
  return header ? `${header}: ${text}` : text;
}

export function createRowReaderFactory(
  columns: SheetColumn[],
  report: ImportReport,
): (row: SheetRow) => RowReader {
  // Under a header such as "Notas" the text needs no label.
  const labeledColumns = columns.map((column) =>
    ['notes', 'ownerNotes'].includes(readHeader(column.header) ?? '')
      ? { ...column, header: '' }
      : column,
  );
  // Of several phones the first counts, and WhatsApp needs the mobile.
  labeledColumns.sort(
    (first, second) => Number(isMobileColumn(second)) - Number(isMobileColumn(first)),
  );
  const columnsByField = new Map(
    IMPORT_FIELDS.map((field) => [
      field,
      labeledColumns.filter((column) => column.field === field),
    ]),
  );

  return ({ rowNumber, cells }) => {
    const keptCells: Cell[] = [];

    function getCells(field: ImportField): Cell[] {
      return (columnsByField.get(field) ?? [])
        .map(({ index, header }) => ({ header, text: cells[index] ?? '' }))
        .filter(({ text }) => !isBlankCell(text));
    }

    function reportError(reason: ValidationError['reason'], value: string, header = ''): void {
      report.validationErrors.push({ rowNumber, reason, header, value });
    }

    function readValue<Value>(
      field: ImportField,
      parse: (cell: string, header: string) => Value | null,
    ): Value | null {
      let firstValue: Value | null = null;
      for (const cell of getCells(field)) {
        const value = parse(cell.text, cell.header);
        if (value === null) reportError('unreadableCell', cell.text, cell.header);
        if (value === null || firstValue !== null) keptCells.push(cell);
        firstValue ??= value;
      }
      return firstValue;
    }

    return {
      getText: (field) =>
        getCells(field)
          .map(({ text }) => text)
          .join(' ')
          .replace(/\s+/g, ' '),
      isEmpty: (field) => !columnsByField.get(field)?.some(({ index }) => cells[index]),
      readValue,
      keepInNotes: (text, header) => keptCells.push({ header, text }),
      takeNotes: (field) => [...getCells(field), ...keptCells.splice(0)].map(formatNote),
      reportError,
      addAssumption: (assumption) => report.assumptions.add(assumption),
    };
  };
}
