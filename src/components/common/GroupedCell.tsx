import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { colorTokens, radiusTokens } from '@/design/tokens';

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  isDanger?: boolean;
  children: ReactNode;
}

/** Draws one row's slice of a card, so that a virtualized list looks like a single card. */
export function GroupedCell({
  isFirst,
  isLast,
  isDanger,
  children,
}: GroupedCellProps): ReactElement {
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        isDanger && styles.danger,
      ]}
    >
      {children}
      {!isLast && <Divider bold />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    paddingHorizontal: 13,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colorTokens.neutralSoft,
    backgroundColor: colorTokens.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radiusTokens.card,
    borderTopRightRadius: radiusTokens.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radiusTokens.card,
    borderBottomRightRadius: radiusTokens.card,
  },
  danger: { borderColor: colorTokens.dangerOutline, backgroundColor: colorTokens.dangerSurface },
});
