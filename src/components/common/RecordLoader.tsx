import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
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
  // Data outranks a failed refetch, which must not unmount a form that holds input.
  if (query.data) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryContent query={query}>{() => <NotFoundState />}</QueryContent>
    </StackScreen>
  );
}
