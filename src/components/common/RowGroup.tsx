import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { cardStyles } from './Card';

interface RowGroupProps {
  children: ReactNode;
}

/** A card of a few rows with dividers. A virtualized list uses `GroupedCell` instead. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  return (
    <View style={[cardStyles.surface, styles.group]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { paddingHorizontal: 14 } });
