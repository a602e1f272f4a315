import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colorTokens, spaceTokens } from '@/design/tokens';

interface HeaderPanelProps {
  children: ReactNode;
}

/** The white area at the top of a screen, below the status bar. */
export function HeaderPanel({ children }: HeaderPanelProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.panel, { paddingTop: top + spaceTokens.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    gap: spaceTokens.sm,
    paddingHorizontal: spaceTokens.lg,
    paddingBottom: spaceTokens.md,
    borderBottomWidth: 1,
    borderColor: colorTokens.divider,
    backgroundColor: colorTokens.surface,
  },
});
