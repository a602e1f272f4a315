import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizeTokens } from '@/design/tokens';
import { AppText } from './AppText';
import { Row } from './Row';

interface TabTitleProps {
  title: string;
  action?: ReactNode;
}

export function TabTitle({ title, action }: TabTitleProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.row}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizeTokens.touchTarget } });
