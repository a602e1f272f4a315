import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colorTokens, radiusTokens, spaceTokens } from '@/design/tokens';
import { AppText } from './AppText';
import { Column } from './Column';
import { goBack } from './goBack';
import { RoundButton } from './RoundButton';
import { Row } from './Row';
import { SheetScrollView } from './SheetScrollView';
import { useOverlay } from './useOverlay';

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  footer?: ReactNode;
  /** `scroll` pads and scrolls the children. `fit` and `fill` leave that to them. */
  layout?: 'scroll' | 'fit' | 'fill';
  onClose: () => void;
  children: ReactNode;
}

const ENTER_DURATION_MS = 220;
const EXIT_ANIMATION = FadeOut.duration(140);

/**
 * Open while it is mounted. It renders in its screen's portal rather than in a native modal, so a
 * dialog, a picker, the share sheet or the paywall can open above it.
 */
export function BottomSheet({
  title,
  subtitle,
  leading,
  footer,
  layout = 'scroll',
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { isCovered, isScreenFocused } = useOverlay();
  const enterDurationMs = useReducedMotion() ? 1 : ENTER_DURATION_MS;

  return (
    <Portal>
      <Animated.View exiting={EXIT_ANIMATION} style={styles.host} aria-hidden={isCovered}>
        <Modal
          isVisible
          coverScreen={false}
          useNativeDriver
          customBackdrop={
            <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
          }
          // The library consumes the back button even while another screen covers this one.
          onBackButtonPress={isScreenFocused ? onClose : goBack}

          backdropOpacity={1}
          animationInTiming={enterDurationMs}
          backdropTransitionInTiming={enterDurationMs}
          style={styles.modal}
        >
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottom}
            style={[styles.frame, { paddingTop: top + spaceTokens.xl }]}
          >
            <View
              role="dialog"
              aria-modal
              onAccessibilityEscape={onClose}
              aria-label={title}
              style={[
                styles.sheet,
                layout === 'fill' && styles.filledSheet,
                { paddingBottom: bottom },
              ]}
            >
              <Row gap="md" style={styles.header}>
                {leading}
                <Column fill>
                  <AppText variant="heading" role="heading" numberOfLines={2}>
                    {title}
                  </AppText>
                  {!!subtitle && (
                    <AppText variant="caption" numberOfLines={2}>
                      {subtitle}
                    </AppText>
                  )}
                </Column>
                <RoundButton
                  label={t('common.close')}
                  icon="close"
                  color="neutral"
                  background="neutralSoft"
                  onPress={onClose}
                />
              </Row>
              {layout === 'scroll' ? <SheetScrollView>{children}</SheetScrollView> : children}
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </KeyboardAvoidingView>
        </Modal>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colorTokens.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radiusTokens.sheet,
    borderTopRightRadius: radiusTokens.sheet,
    backgroundColor: colorTokens.surface,
  },
  filledSheet: { flex: 1 },
  header: { padding: spaceTokens.lg, paddingBottom: spaceTokens.xs },
  footer: {
    gap: spaceTokens.sm,
    paddingHorizontal: spaceTokens.lg,
    paddingVertical: spaceTokens.md,
  },
});
