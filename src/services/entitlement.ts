import type { Clock, ServiceDependencies } from '@/dependencies/appDependencies';
import { getPlan, type Entitlement, type Plan } from '@/domain/plans';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { logError } from './logError';

export const ENTITLEMENT_KEY = 'entitlement';

export function getCurrentPlan(clock: Clock): Plan {
  return getPlan(useEntitlementStore.getState().entitlement, clock.getCurrentDate());
}

/** Rejects, and writes nothing, when the storage cannot be read. A missing value starts the trial. */
async function updateEntitlement(
  { secureStorage, clock }: ServiceDependencies,
  getChanges: (entitlement: Entitlement) => Partial<Entitlement>,
): Promise<void> {
  const storedValue = await secureStorage.getItem(ENTITLEMENT_KEY);
  const storedEntitlement: Entitlement = storedValue
    ? JSON.parse(storedValue)
    : {
        trialStart: clock.getCurrentDate().toISOString(),
        proPurchased: false,
        purchaseToken: null,
        lastVerified: null,
      };

  const entitlement = { ...storedEntitlement, ...getChanges(storedEntitlement) };
  useEntitlementStore.setState({ entitlement });
  const value = JSON.stringify(entitlement);
  if (value !== storedValue) await secureStorage.setItem(ENTITLEMENT_KEY, value);
}

/**
 * Never rejects: the records stay usable without an entitlement. iOS keeps secure storage across a
 * reinstall, so `isNewDatabase` is what restarts the trial.
 */
export function loadEntitlement(
  dependencies: ServiceDependencies,
  { isNewDatabase = false } = {},
): Promise<void> {
  const trialStart = dependencies.clock.getCurrentDate().toISOString();
  return updateEntitlement(dependencies, () => (isNewDatabase ? { trialStart } : {})).catch(
    (error) => logError('loadEntitlement', error),
  );
}

/** For a restored backup. The earlier start wins, so a backup never extends the trial. */
export function mergeTrialStart(
  dependencies: ServiceDependencies,
  trialStart: string,
): Promise<void> {
  return updateEntitlement(dependencies, (entitlement) =>
    Date.parse(trialStart) < Date.parse(entitlement.trialStart) ? { trialStart } : {},
  );
}

/** Returns whether the store granted Pro. A refusal leaves the entitlement unchanged. */
export async function acquirePro(
  dependencies: ServiceDependencies,
  method: 'buy' | 'restore',
): Promise<boolean> {
  const { proPurchased, purchaseToken } = await dependencies.billing[method]();
  const lastVerified = dependencies.clock.getCurrentDate().toISOString();
  if (proPurchased)
    await updateEntitlement(dependencies, () => ({ proPurchased, purchaseToken, lastVerified }));
  return proPurchased;
}
