import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spaceTokens } from '@/design/tokens';
import { ChipScroller } from './ChipScroller';

interface FilterBarProps {
  children: ReactNode;
}

/** The chips between a tab's header and its list. */
export function FilterBar({ children }: FilterBarProps): ReactElement {
  return (
    <View role="radiogroup" style={styles.bar}>
      <ChipScroller>{children}</ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spaceTokens.lg, paddingTop: 10, paddingBottom: spaceTokens.xs },
});
