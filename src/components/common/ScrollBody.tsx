import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spaceTokens } from '@/design/tokens';

interface ScrollBodyProps {
  children: ReactNode;
}

export function ScrollBody({ children }: ScrollBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spaceTokens.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spaceTokens.lg, padding: spaceTokens.lg },
});
