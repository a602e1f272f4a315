import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Appearance } from '@/design/icons';
import { spaceTokens } from '@/design/tokens';
import { AppText } from './AppText';
import { Column } from './Column';
import { FaceFan } from './FaceFan';

interface EmptyStateProps {
  title: string;
  message: string;
  appearance?: Appearance;
  /** A smaller illustration, for a state that shares the screen with other content. */
  isCompact?: boolean;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  appearance,
  isCompact,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap={isCompact ? 'md' : 'xl'} style={styles.state}>
      <FaceFan appearance={appearance} size={isCompact ? 60 : undefined} />
      <Column gap="sm">
        <AppText variant={isCompact ? 'figure' : 'heading'} role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="neutral" isCentered>
          {message}
        </AppText>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: spaceTokens.lg },
});
