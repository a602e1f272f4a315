import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spaceTokens, type ColorName } from '@/design/tokens';
import { AppText } from './AppText';
import { LinkButton, type LinkButtonProps } from './LinkButton';
import { Row } from './Row';

export interface SectionHeadingProps {
  title: string;
  color?: ColorName;
  action?: LinkButtonProps;
}

export function SectionHeading({ title, color, action }: SectionHeadingProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      <AppText variant="section" role="heading" color={color}>
        {title}
      </AppText>
      {action && <LinkButton {...action} isInline />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 2, paddingTop: 2, paddingBottom: spaceTokens.sm },
});
