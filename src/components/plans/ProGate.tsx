import type { ReactElement, ReactNode } from 'react';
import type { ProFeature } from '@/domain/plans';
import { usePlan } from '@/hooks/plan';
import { PaywallGate } from './PaywallGate';

interface ProGateProps {
  feature: ProFeature;
  children: ReactNode;
}

export function ProGate({ feature, children }: ProGateProps): ReactElement {
  return (
    <PaywallGate reason={feature} isAllowed={usePlan() !== 'free'}>
      {children}
    </PaywallGate>
  );
}
