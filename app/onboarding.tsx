import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { LinkButton } from '@/components/common/LinkButton';
import { Row } from '@/components/common/Row';
import { StepIndicator } from '@/components/common/StepIndicator';
import { SwipePager } from '@/components/common/SwipePager';
import { IntroSlide, SLIDE_NAMES, type SlideName } from '@/components/onboarding/IntroSlide';
import { spaceTokens } from '@/design/tokens';
import { useNotificationPermissionRequest } from '@/hooks/notifications';
import { useUpdateSettings } from '@/hooks/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export default function OnboardingRoute(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const requestNotificationPermission = useNotificationPermissionRequest();
  const [slideName, setSlideName] = useState<SlideName>(SLIDE_NAMES[0]);
  const slideIndex = SLIDE_NAMES.indexOf(slideName);
  const isLastSlide = slideIndex === SLIDE_NAMES.length - 1;

  const completion = useAsyncAction(async () => {
    await requestNotificationPermission();
    await updateSettings({ hasCompletedOnboarding: true });
  });

  function moveSlide(offset: number): void {
    setSlideName(SLIDE_NAMES[slideIndex + offset] ?? slideName);
  }

  return (
    <SafeAreaView style={styles.fill}>
      <Column style={styles.gutter}>
        <Row justify="space-between">
          <AppText variant="caption">
            {t('common.step', { step: slideIndex + 1, stepCount: SLIDE_NAMES.length })}
          </AppText>
          <LinkButton label={t('onboarding.skip')} onPress={completion.run} />
        </Row>
        <StepIndicator stepIndex={slideIndex} stepCount={SLIDE_NAMES.length} />
      </Column>
      <SwipePager onSwipe={moveSlide} style={styles.fill}>
        <IntroSlide name={slideName} />
      </SwipePager>
      <Column gap="sm" style={styles.gutter}>
        <ActionButton
          label={t(isLastSlide ? 'onboarding.start' : 'common.continue')}
          isLoading={completion.isRunning}
          onPress={isLastSlide ? completion.run : () => moveSlide(1)}
        />
        <RestoreButton
          variant="text"
          label={t('onboarding.restore')}
          onBeforeRestore={requestNotificationPermission}
        />
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gutter: { paddingHorizontal: spaceTokens.xl, paddingVertical: spaceTokens.md },
});
