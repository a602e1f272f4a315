import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spaceTokens } from '@/design/tokens';

interface ChipScrollerProps {
  children: ReactNode;
}

/** One line of chips that scrolls to the edges of a parent padded with the screen gutter. */
export function ChipScroller({ children }: ChipScrollerProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spaceTokens.lg },
  content: { gap: spaceTokens.sm, paddingHorizontal: spaceTokens.lg },
});
