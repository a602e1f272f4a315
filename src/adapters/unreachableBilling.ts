import type { Billing } from '@/dependencies/billing';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new Error('Billing has no store adapter in this build'));
}

/** Trufa includes no billing library, so the store is unreachable and Pro is never granted. */
export const unreachableBilling: Billing = {
  getProduct: rejectAsUnreachable,
  buy: rejectAsUnreachable,
  restore: rejectAsUnreachable,
};
