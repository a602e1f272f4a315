import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { FaceFan } from '@/components/common/FaceFan';
import { FooterBar } from '@/components/common/FooterBar';
import { goBack } from '@/components/common/goBack';
import { RoundButton } from '@/components/common/RoundButton';
import { showToast } from '@/components/common/showToast';
import { PlanComparison } from '@/components/plans/PlanComparison';
import { PurchaseActions } from '@/components/plans/PurchaseActions';
import { colorTokens, spaceTokens } from '@/design/tokens';
import { FREE_LIMITS, PAYWALL_REASONS } from '@/domain/plans';
import { usePlan, useTrialDaysLeft } from '@/hooks/plan';
import { useHasLargeText } from '@/hooks/useHasLargeText';

export default function PaywallRoute(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const plan = usePlan();
  const trialDaysLeft = useTrialDaysLeft();
  const parameters = useLocalSearchParams<{ reason?: string; next?: string }>();
  const reason = PAYWALL_REASONS.find((candidate) => candidate === parameters.reason);

  function getMessage(): string {
    if (plan === 'pro') return t('plans.proMessage');
    const cause =
      plan === 'trial'
        ? t('plans.trialMessage', { count: trialDaysLeft })
        : t(`plans.reasons.${reason ?? 'none'}`, FREE_LIMITS);
    return `${cause}\n${t('plans.pitch')}`;
  }

  function handleAcquired(): void {
    showToast(t('plans.acquired'));
    // A deep link can set `next`, so only a route of this app is followed.
    if (parameters.next?.match(/^\/\w/)) router.replace(parameters.next);
    else goBack();
  }

  const footer = (
    <FooterBar>
      {plan === 'pro' ? (
        <ActionButton label={t('common.continue')} onPress={goBack} />
      ) : (
        <PurchaseActions onAcquired={handleAcquired} />
      )}
    </FooterBar>
  );
  return (
    <Column fill>
      <StatusBar style="light" />
      <View style={[styles.dark, { height: top }]} />
      <ScrollView bounces={false}>
        <Column gap="md" style={[styles.dark, styles.hero]}>
          <FaceFan size={68} />
          <AppText variant="title" role="heading" color="surface" isCentered>
            {t('plans.title')}
          </AppText>
          <AppText color="textOnDark" isCentered>
            {getMessage()}
          </AppText>
          <View style={styles.close}>
            <RoundButton
              label={t('common.close')}
              icon="close"
              color="surface"
              background="dividerOnDark"
              onPress={goBack}
            />
          </View>
        </Column>
        <View style={styles.comparison}>
          <PlanComparison />
        </View>
        {hasLargeText && footer}
      </ScrollView>
      {!hasLargeText && footer}
    </Column>
  );
}

const styles = StyleSheet.create({
  dark: { backgroundColor: colorTokens.primaryDark },
  hero: { padding: spaceTokens.xl, paddingTop: 32, paddingBottom: 44 },
  close: { position: 'absolute', top: spaceTokens.md, left: spaceTokens.md },
  comparison: { margin: spaceTokens.lg, marginTop: -spaceTokens.xl },
});
