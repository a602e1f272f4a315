/** `unknown` lasts while secure storage cannot be read. It has no limits: the user may own Pro. */
export type Plan = 'trial' | 'free' | 'pro' | 'unknown';

export interface Entitlement {
  /** ISO 8601 instant. */
  trialStart: string;
  proPurchased: boolean;
  purchaseToken: string | null;
  /** ISO 8601 instant. */
  lastVerified: string | null;
}

export const LIMITED_RESOURCES = ['pets', 'appointments', 'reminders'] as const;
export const FREE_LIMITS: Record<LimitedResource, number> = {
  pets: 5,
  appointments: 15,
  reminders: 3,
};
export const PRO_FEATURES = ['whatsapp', 'templates', 'ai', 'pdf'] as const;
export const PAYWALL_REASONS = [...LIMITED_RESOURCES, ...PRO_FEATURES];

export type LimitedResource = (typeof LIMITED_RESOURCES)[number];
export type ProFeature = (typeof PRO_FEATURES)[number];
export type PaywallReason = LimitedResource | ProFeature;

const TRIAL_DAY_COUNT = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

export class PlanLimitError extends Error {
  constructor(readonly resource: LimitedResource) {
    super(`Free plan limit of ${FREE_LIMITS[resource]} ${resource} reached`);
    this.name = 'PlanLimitError';
  }
}

/** A partial day counts as one. */
export function countTrialDaysLeft(entitlement: Entitlement, currentDate: Date): number {
  const elapsedMs = Math.max(0, currentDate.getTime() - Date.parse(entitlement.trialStart));
  return Math.max(0, TRIAL_DAY_COUNT - Math.floor(elapsedMs / DAY_MS));
}

export function getPlan(entitlement: Entitlement | null, currentDate: Date): Plan {
  if (!entitlement) return 'unknown';
  if (entitlement.proPurchased) return 'pro';
  return countTrialDaysLeft(entitlement, currentDate) > 0 ? 'trial' : 'free';
}
