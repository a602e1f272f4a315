import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Connection } from '@/database/createDatabase';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useVisibilityCheck } from './useVisibleQueries';

export interface DatabaseQueryOptions {
  /** Shows the previous result while a new key loads, instead of a placeholder. */
  keepsPreviousData?: boolean;
}

/** `queryKey` must hold every value that `query` reads from its closure. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  query: (connection: Connection) => PromiseLike<Data>,
  { keepsPreviousData }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useDependencies();
  return useQuery({
    queryKey,
    queryFn: () => database.runQuery(query),
    enabled: useVisibilityCheck(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
