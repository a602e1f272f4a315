import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spaceTokens, type SpaceName } from '@/design/tokens';

interface ColumnProps extends ViewProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({
  gap = 'none',
  align,
  fill,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[{ gap: spaceTokens[gap], alignItems: align }, fill && styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
