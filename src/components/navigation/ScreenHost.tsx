import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { VisitSheetHost } from '@/components/visits/VisitSheetHost';

interface ScreenHostProps {
  children: ReactNode;
}

/** Gives each screen its own portal, so that its sheets stay beneath a screen opened above it. */
export function ScreenHost({ children }: ScreenHostProps): ReactElement {
  return (
    <Portal.Host>
      {children}
      <VisitSheetHost />
    </Portal.Host>
  );
}
