import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/dependencies/DependenciesContext';
import {
  countTrialDaysLeft,
  getPlan,
  type LimitedResource,
  type PaywallReason,
  type Plan,
  type ProFeature,
} from '@/domain/plans';
import { joinDetails } from '@/i18n/listFormats';
import { getCurrentPlan } from '@/services/entitlement';
import { getRemainingQuota } from '@/services/planLimits';
import { useClockStore } from '@/stores/clockStore';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';

export function openPaywall(reason?: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}

export function usePlan(): Plan {
  const { clock } = useDependencies();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  // The store only triggers the check. Its own time can be up to a minute old.
  return useClockStore(() => getPlan(entitlement, clock.getCurrentDate()));
}

export function useTrialDaysLeft(): number {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  return useClockStore((state) =>
    entitlement ? countTrialDaysLeft(entitlement, state.currentDate) : 0,
  );
}

export function usePlanName(): string {
  const { t } = useTranslation();
  const plan = usePlan();
  const trialDaysLeft = useTrialDaysLeft();
  return joinDetails([
    t(`plans.names.${plan}`),
    plan === 'trial' && t('units.days', { count: trialDaysLeft }),
  ]);
}

/** Returns a check to call on a tap. On the Free plan it opens the paywall and returns false. */
export function useProAccessCheck(): (feature: ProFeature) => boolean {
  const { clock } = useDependencies();
  return (feature) => {
    const hasAccess = getCurrentPlan(clock) !== 'free';
    if (!hasAccess) openPaywall(feature);
    return hasAccess;
  };
}

export function useRemainingQuotaQuery(resource: LimitedResource): UseQueryResult<number> {
  const plan = usePlan();
  const today = useToday();
  return useDatabaseQuery(
    ['quota', resource, plan, today],
    (connection) => getRemainingQuota({ connection, plan, today }, resource),
    { keepsPreviousData: true },
  );
}
