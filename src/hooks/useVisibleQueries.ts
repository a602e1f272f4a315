import { useQueryClient } from '@tanstack/react-query';
import { useNavigation, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

// Tabs and covered screens stay mounted. Their refetch waits until they are visible again, so that a
// save refreshes only what the user is looking at.

/** A query's `enabled` option. It is a function, so that a change of focus renders nothing. */
export function useVisibilityCheck(): (query: { state: { isInvalidated: boolean } }) => boolean {
  const navigation = useNavigation();
  return ({ state }) => !state.isInvalidated || navigation.isFocused();
}

/** After each navigation, loads what became outdated while it was hidden. */
export function useRefetchOnNavigation(): void {
  const queryClient = useQueryClient();
  const navigationRef = useNavigationContainerRef();

  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        void queryClient.refetchQueries(
          {
            type: 'active',
            predicate: ({ state }) => state.isInvalidated,
          },
          { cancelRefetch: false },
        );
      }),
    [navigationRef, queryClient],
  );
}
