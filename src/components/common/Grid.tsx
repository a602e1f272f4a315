import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SpaceName } from '@/design/tokens';
import { Row } from './Row';

interface GridProps {
  /** At the default text size. Larger text gives wider cells and fewer columns. */
  minCellWidth: number;
  gap?: SpaceName;
  children: ReactNode;
}

export function Grid({ minCellWidth, gap, children }: GridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = {
    flexBasis: minCellWidth * Math.max(1, fontScale),
    flexGrow: 1,
    flexShrink: 1,
  };

  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
