import { create } from 'zustand';
import type { Entitlement } from '@/domain/plans';

interface EntitlementState {
  /** Null while secure storage cannot be read. */
  entitlement: Entitlement | null;
}

export const useEntitlementStore = create<EntitlementState>(() => ({ entitlement: null }));
