import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { Column } from '@/components/common/Column';
import { OverlayStackContext } from '@/components/common/useOverlay';
import { VisitSheetHost } from '@/components/visits/VisitSheetHost';

interface ScreenHostProps {
  children: ReactNode;
}

/** Gives each screen its own portal, so that its sheets stay beneath a screen opened above it. */
export function ScreenHost({ children }: ScreenHostProps): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const isScreenFocused = useIsFocused();

  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds, isScreenFocused }}>
      <Portal.Host>
        {/* A screen reader could otherwise reach the screen behind a sheet. */}
        <Column fill collapsable={false} aria-hidden={overlayIds.length > 0}>
          {children}
        </Column>
        <VisitSheetHost />
      </Portal.Host>
    </OverlayStackContext>
  );
}
