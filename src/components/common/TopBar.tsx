import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizeTokens } from '@/design/tokens';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { HeaderPanel } from './HeaderPanel';
import { Row } from './Row';

interface TopBarProps {
  title: string;
  action?: ReactNode;
}

export function TopBar({ title, action }: TopBarProps): ReactElement {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  return (
    <HeaderPanel>
      <Row justify="space-between">
        <BackButton />
        <AppText
          variant={isNarrow && !hasLargeText ? 'figure' : 'heading'}
          role="heading"
          numberOfLines={2}
          isCentered
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </Row>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({ action: { minWidth: sizeTokens.touchTarget } });
