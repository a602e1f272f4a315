import { Redirect, useLocalSearchParams, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { PaywallReason } from '@/domain/plans';

interface PaywallGateProps {
  reason: PaywallReason;
  isAllowed: boolean;
  children: ReactNode;
}

/**
 * Replaces its route with the paywall, which returns to it after a purchase. It decides once, when
 * it mounts, so that a trial that ends later never takes a form's input.
 */
export function PaywallGate({ reason, isAllowed, children }: PaywallGateProps): ReactNode {
  const [wasAllowed] = useState(isAllowed);
  const parameters = useLocalSearchParams<Record<string, string>>();
  const [next] = useState(`${usePathname()}?${new URLSearchParams(parameters)}`);

  return wasAllowed ? (
    children
  ) : (
    <Redirect href={{ pathname: '/paywall', params: { reason, next } }} />
  );
}
