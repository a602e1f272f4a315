import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router, useRootNavigationState } from 'expo-router';
import { useEffect } from 'react';
import { openTab } from '@/components/common/openTab';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { PermissionState } from '@/dependencies/permission';
import { logError } from '@/services/logError';
import { rescheduleNotifications } from '@/services/rescheduleNotifications';
import { useToday } from './useClock';
import { useForegroundEffect } from './useForegroundEffect';

export function useNotificationPermissionQuery(): UseQueryResult<PermissionState> {
  const { notifier } = useDependencies();
  const query = useQuery({
    queryKey: ['notifications', 'permission'],
    queryFn: () => notifier.getPermission(),
  });
  useForegroundEffect(query.refetch);
  return query;
}

/** Rebuilds the schedule at launch, at midnight and on return to the foreground. */
export function useNotificationRefill(): void {
  const dependencies = useDependencies();
  const today = useToday();

  useEffect(() => {
    void rescheduleNotifications(dependencies);
  }, [dependencies, today]);
  useForegroundEffect(() => rescheduleNotifications(dependencies, { replacesAll: true }));
}

function openNotificationRoute(route: string): void {
  if (route === '/reminders' || route === '/agenda') openTab(route);
  else router.navigate(route);
}

export function useNotificationTapNavigation(): void {
  const { notifier } = useDependencies();
  const isNavigatorReady = useRootNavigationState()?.key !== undefined;

  useEffect(() => {
    if (isNavigatorReady) return notifier.subscribeToTaps(openNotificationRoute);
  }, [notifier, isNavigatorReady]);
}

/** Never rejects: the app works without notifications. */
export function useNotificationPermissionRequest(): () => Promise<void> {
  const { notifier } = useDependencies();
  return async () => {
    await notifier.requestPermission().catch((error) => logError('requestPermission', error));
  };
}
