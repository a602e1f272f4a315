import type { ReactElement, ReactNode } from 'react';
import type { LimitedResource } from '@/domain/plans';
import { useRemainingQuotaQuery } from '@/hooks/plan';
import { PaywallGate } from './PaywallGate';

interface QuotaGateProps {
  resource: LimitedResource;
  children: ReactNode;
}

/** A failed count lets the form open: its transaction checks the limit again. */
export function QuotaGate({ resource, children }: QuotaGateProps): ReactElement | null {
  const { data: remainingCount, isPending } = useRemainingQuotaQuery(resource);
  if (isPending) return null;
  return (
    <PaywallGate reason={resource} isAllowed={remainingCount !== 0}>
      {children}
    </PaywallGate>
  );
}
