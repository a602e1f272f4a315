import { utils, write, type CellObject } from '@e965/xlsx';
import type { LocalDate } from '@/domain/dates';
import { convertDateToExcelSerial } from '@/domain/spreadsheet/dateCells';

export type ExportCell = string | number | { date: LocalDate } | null | undefined;

interface ExportSheet {
  name: string;
  headers: string[];
  rows: ExportCell[][];
}

const EMPTY_CELL: CellObject = { t: 'z' };
const COLUMN_WIDTH_CHARACTERS = 20;

function toCellObject(cell: ExportCell): CellObject {
  if (cell === null || cell === undefined) return EMPTY_CELL;
  // The text format keeps `=`, `+`, `-` and `@` from starting a formula, even after an edit.
  if (typeof cell === 'string')
    return /^[=+\-@]/.test(cell) ? { t: 's', v: cell, z: '@' } : { t: 's', v: cell };
  if (typeof cell === 'number') return { t: 'n', v: cell };
  return { t: 'n', v: convertDateToExcelSerial(cell.date), z: 'dd/mm/yyyy' };
}

export function writeWorkbook(sheets: ExportSheet[]): Uint8Array {
  const workbook = utils.book_new();
  for (const { name, headers, rows } of sheets) {
    const worksheet = {
      '!data': [headers, ...rows].map((row) => row.map(toCellObject)),
      '!ref': `A1:${utils.encode_cell({ r: rows.length, c: headers.length - 1 })}`,
      '!cols': headers.map(() => ({ wch: COLUMN_WIDTH_CHARACTERS })),
    };
    utils.book_append_sheet(workbook, worksheet, name);
  }
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx', compression: true }));
}
