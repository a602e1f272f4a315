import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { ListPlaceholder } from './ListPlaceholder';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loading or error state until `query` has data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.isPending) return <ListPlaceholder />;
  return children(query.data);
}
