import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { acquirePro, getCurrentPlan, loadEntitlement } from '@/services/entitlement';
import { useForegroundEffect } from './useForegroundEffect';

export function useProductQuery(): UseQueryResult<{ displayPrice: string }> {
  const { billing } = useDependencies();
  return useQuery({ queryKey: ['billing', 'product'], queryFn: () => billing.getProduct() });
}

/** Its result is whether the store granted Pro. */
export function useAcquireProMutation(): UseMutationResult<boolean, Error, 'buy' | 'restore'> {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: (method) => acquirePro(dependencies, method) });
}

/** Reads secure storage again on return to the foreground, if the read at launch failed. */
export function useEntitlementRetry(): void {
  const dependencies = useDependencies();
  useForegroundEffect(() => {
    if (getCurrentPlan(dependencies.clock) === 'unknown') void loadEntitlement(dependencies);
  });
}
