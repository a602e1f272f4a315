import { useEntitlementRetry } from '@/hooks/billing';
import { useNotificationRefill, useNotificationTapNavigation } from '@/hooks/notifications';
import { useClockSync } from '@/hooks/useClock';

/** App-wide subscriptions. They live in a component so that they never re-render the navigator. */
export function AppEffects(): null {
  useClockSync();
  useEntitlementRetry();
  useNotificationRefill();
  useNotificationTapNavigation();
  return null;
}
