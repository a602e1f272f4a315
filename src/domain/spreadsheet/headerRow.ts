import { readHeader } from './headers';
import type { Sheet, SheetRow } from './layout';

export const HEADER_SEARCH_ROW_COUNT = 30;
/** "3 años" and "Tel. 915551234" hold a known word, but are not headers. */
const DATA_CELL = /^\d|\d{3}/;

export function countKnownHeaders({ cells }: SheetRow): number {
  return new Set(
    cells
      .filter((cell) => !DATA_CELL.test(cell))
      .map(readHeader)
      .filter(Boolean),
  ).size;
}

/** One known word is also what a title or a note has, so a table of several columns needs two. */
export function findHeaderRow({ rows }: Sheet): SheetRow | null {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const counts = candidates.map(countKnownHeaders);
  const bestCount = Math.max(...counts);
  const isSingleColumn = candidates.every(({ cells }) => cells.filter(Boolean).length === 1);
  return bestCount >= (isSingleColumn ? 1 : 2)
    ? (candidates[counts.indexOf(bestCount)] ?? null)
    : null;
}

function hasOnlyHeaders({ cells }: SheetRow): boolean {
  const filledCells = cells.filter(Boolean);
  return (
    filledCells.length > 1 && filledCells.every((cell) => !DATA_CELL.test(cell) && readHeader(cell))
  );
}

/** Joins a header of two rows, such as "Propietario" spanning "Nombre" and "Teléfono". */
export function joinHeaderRows({ rows }: Sheet, headerRow: SheetRow): SheetRow {
  const headerIndex = rows.indexOf(headerRow);
  const [rowAbove, rowBelow] = [rows[headerIndex - 1], rows[headerIndex + 1]];
  const hasGroupRow = rowAbove && hasOnlyHeaders(rowAbove);
  const [upperRow, lowerRow] = hasGroupRow ? [rowAbove, headerRow] : [headerRow, rowBelow];
  if (!lowerRow || !(hasGroupRow || hasOnlyHeaders(lowerRow))) return headerRow;

  const cells = Array.from(
    { length: Math.max(upperRow.cells.length, lowerRow.cells.length) },
    (_, index) => {
      const group = upperRow.cells.slice(0, index + 1).findLast(Boolean);
      return [...new Set([group, lowerRow.cells[index]])].filter(Boolean).join(' ');
    },
  );
  return { rowNumber: lowerRow.rowNumber, cells };
}
