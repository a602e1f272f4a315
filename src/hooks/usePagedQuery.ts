import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
  type QueryStatus,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Connection } from '@/database/createDatabase';
import { PAGE_ROW_COUNT, type Page } from '@/database/paging';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { DatabaseQueryOptions } from './useDatabaseQuery';
import { useVisibilityCheck } from './useVisibleQueries';

export interface PagedRows<Row> {
  rows: Row[];
  /** Absent for rows that are already in memory. */
  query?: { status: QueryStatus; refetch: () => void };
  /** Absent when every row is loaded. */
  loadMore?: () => void;
}

export function usePagedQuery<Row>(
  queryKey: QueryKey,
  query: (connection: Connection, page: Page) => PromiseLike<Row[]>,
  { keepsPreviousData }: DatabaseQueryOptions = {},
): PagedRows<Row> {
  const { database } = useDependencies();
  const { data, status, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      database.runQuery((connection) =>
        query(connection, { limit: PAGE_ROW_COUNT, offset: pageParam }),
      ),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length < PAGE_ROW_COUNT ? null : offset + PAGE_ROW_COUNT,
    enabled: useVisibilityCheck(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const rows = useMemo(() => data?.pages.flat() ?? [], [data]);

  function loadMore(): void {
    // Cancelling a refetch would leave the loaded pages stale.
    void fetchNextPage({ cancelRefetch: false });
  }

  return { rows, query: { status, refetch }, loadMore: hasNextPage ? loadMore : undefined };
}
