import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colorTokens, radiusTokens, spaceTokens } from '@/design/tokens';
import { AppText } from './AppText';
import { useOverlay } from './useOverlay';

interface DialogFrameProps {
  title: string;
  message: string;
  /** Absent for a dialog that the user cannot close. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Open while it is mounted. Paper's `Dialog` is not used because it labels its backdrop in English. */
export function DialogFrame({
  title,
  message,
  onDismiss,
  children,
}: DialogFrameProps): ReactElement {
  const { t } = useTranslation();

  // In points: on iOS, Paper would apply a percentage to the dialog's own height.
  const maxHeight = useWindowDimensions().height * 0.8;
  useOverlay();

  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeDialog')}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          style={{ maxHeight }}
          role="alertdialog"
          aria-label={title}
          contentContainerStyle={styles.content}
        >
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="neutral" style={styles.message}>
            {message}
          </AppText>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: spaceTokens.xl,
    borderRadius: radiusTokens.sheet,
    backgroundColor: colorTokens.surface,
  },
  content: { gap: spaceTokens.sm, padding: spaceTokens.xl },
  message: { marginBottom: spaceTokens.md },
});
