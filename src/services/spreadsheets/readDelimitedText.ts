import Papa from 'papaparse';
import { FileRejectedError } from '@/domain/errors';
import { countKnownHeaders, HEADER_SEARCH_ROW_COUNT } from '@/domain/spreadsheet/headerRow';
import type { SheetRow } from '@/domain/spreadsheet/layout';

const DELIMITERS = [',', ';', '\t', '|'];

/** Some programs write `="0123"` so that Excel keeps a number as text. */
function cleanCell(cell = ''): string {
  return cell.trim().replace(/^="(\+?\d*)"$/, '$1');
}

export function toSheetRows(table: string[][]): SheetRow[] {
  return table
    .map((cells, index) => ({ rowNumber: index + 1, cells: Array.from(cells, cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** A title row or decimal commas mislead a guess by counting, so the known headers decide first. */
function findDelimiter(text: string): string | undefined {
  const headerCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return Math.max(0, ...toSheetRows(data).map(countKnownHeaders));
  });
  const bestCount = Math.max(...headerCounts);
  return bestCount > 1 ? DELIMITERS[headerCounts.indexOf(bestCount)] : undefined;
}

export function readDelimitedText(fileText: string): SheetRow[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    delimitersToGuess: DELIMITERS,
  });

  // An unclosed quote swallows the rows that follow it.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError)
    throw new FileRejectedError('unclosedQuote', quoteError.message, (quoteError.row ?? 0) + 1);
  return toSheetRows(data);
}
