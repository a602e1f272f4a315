import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ListPlaceholder } from './ListPlaceholder';
import { NotFoundState } from './NotFoundState';
import { QueryContent } from './QueryContent';
import { StackScreen } from './StackScreen';

interface RecordLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactElement;
}

/** A whole screen for the loading, error and not-found states of the record that a route shows. */
export function RecordLoader<Data>({
  title,
  query,
  children,
}: RecordLoaderProps<Data>): ReactElement {
  // A covered screen can hold an outdated result, which a form would take as its default values.
  const [wasStaleOnMount] = useState(query.isStale);
  const isCurrent = !wasStaleOnMount || query.isFetchedAfterMount;

  // Data outranks a failed refetch, which must not unmount a form that holds input.
  if (query.data && isCurrent) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryContent query={query}>
        {() => (isCurrent ? <NotFoundState /> : <ListPlaceholder />)}
      </QueryContent>
    </StackScreen>
  );
}
