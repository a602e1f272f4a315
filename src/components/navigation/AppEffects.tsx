import { useEntitlementRetry } from '@/hooks/billing';
import { useNotificationRefill, useNotificationTapNavigation } from '@/hooks/notifications';
import { useClockSync } from '@/hooks/useClock';
import { useRefetchOnNavigation } from '@/hooks/useVisibleQueries';

/** App-wide subscriptions. They live in a component so that they never re-render the navigator. */
export function AppEffects(): null {
  useClockSync();
  useRefetchOnNavigation();
  useEntitlementRetry();
  useNotificationRefill();
  useNotificationTapNavigation();
  return null;
}
