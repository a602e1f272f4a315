import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colorTokens, spaceTokens } from '@/design/tokens';

interface FooterBarProps {
  children: ReactNode;
}

export function FooterBar({ children }: FooterBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + spaceTokens.md }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spaceTokens.sm,
    paddingHorizontal: spaceTokens.lg,
    paddingTop: spaceTokens.md,
    borderTopWidth: 1,
    borderColor: colorTokens.divider,
    backgroundColor: colorTokens.surface,
  },
});
