export interface Page {
  limit: number;
  offset: number;
}

export const PAGE_ROW_COUNT = 25;

export const FIRST_ROW: Page = { limit: 1, offset: 0 };
export const ALL_ROWS: Page = { limit: 2 ** 31 - 1, offset: 0 };
