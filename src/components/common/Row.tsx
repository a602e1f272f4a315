import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spaceTokens, type SpaceName } from '@/design/tokens';

interface RowProps extends ViewProps {
  gap?: SpaceName;
  /** Between wrapped lines. Defaults to `gap`. */
  lineGap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Moves children that do not fit to a new line. */
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  lineGap = gap,
  align = 'center',
  justify,
  wrap,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const layout = {
    columnGap: spaceTokens[gap],
    rowGap: spaceTokens[lineGap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[styles.row, layout, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
