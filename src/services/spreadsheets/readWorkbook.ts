import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { MAX_SPREADSHEET_ROW_COUNT } from '@/config/inputLimits';
import { convertExcelSerialToDate } from '@/domain/spreadsheet/dateCells';
import { HEADER_SEARCH_ROW_COUNT } from '@/domain/spreadsheet/headerRow';
import type { Sheet } from '@/domain/spreadsheet/layout';
import { toSheetRows } from './readDelimitedText';

/** Workbooks from old Macs count their days from 1904. */
const DATE_1904_OFFSET_DAYS = 1462;
const ROW_LIMIT = MAX_SPREADSHEET_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1;

/** Reads the value, not its display: a long number is displayed in scientific notation. */
function getCellText(cell: CellObject | undefined, dateOffsetDays: number): string {
  if (cell?.v === undefined) return '';
  if (cell.t === 'e') return '#N/A';
  if (typeof cell.v !== 'number') return String(cell.v).normalize('NFC');
  const format = String(cell.z ?? '');
  if (SSF.is_date(format)) return convertExcelSerialToDate(cell.v + dateOffsetDays);
  // A format such as `0 "meses"` holds the unit.
  return `${cell.v} ${/"\s*([a-zñ]+)/i.exec(format)?.[1] ?? ''}`;
}

function listSheets(workbook: WorkBook): Sheet[] {
  const dateOffsetDays = workbook.Workbook?.WBProps?.date1904 ? DATE_1904_OFFSET_DAYS : 0;
  return Object.entries<WorkSheet>(workbook.Sheets).map(([name, worksheet]) => {
    const table: string[][] = Array.from(
      worksheet['!data'] ?? [],
      (cells: CellObject[] | undefined) =>
        Array.from(cells ?? [], (cell) => getCellText(cell, dateOffsetDays)),
    );
    // A cell merged over several rows holds its value only in the first.
    for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
      const text = table[start.r]?.[start.c] ?? '';
      for (const cells of table.slice(start.r + 1, end.r + 1)) cells[start.c] = text;
    }
    return { name, rows: toSheetRows(table) };
  });
}

/** `content` is a workbook's bytes, or the HTML or XML that some programs save as `.xls`. */
export function readWorkbook(content: Uint8Array | string): Sheet[] {
  const options = {
    type: typeof content === 'string' ? 'string' : 'array',
    dense: true,
    raw: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  } as const;

  // Reading stops early, so that a sheet with too many rows is refused without parsing them all.
  const workbook = read(content, { ...options, sheetRows: ROW_LIMIT });
  const sheets = listSheets(workbook);
  const isOverLimit = sheets.some(({ rows }) => rows.length === ROW_LIMIT);
  const mayHaveMoreRows = Object.values(workbook.Sheets).some(
    (worksheet) =>
      worksheet['!fullref'] || (worksheet['!data']?.length ?? 0) > MAX_SPREADSHEET_ROW_COUNT,
  );
  return mayHaveMoreRows && !isOverLimit ? listSheets(read(content, options)) : sheets;
}
