import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/common/Pill';
import { Touchable } from '@/components/common/Touchable';
import { sizeTokens } from '@/design/tokens';
import { openPaywall, usePlan, usePlanName } from '@/hooks/plan';

const PLAN_TONES = { trial: 'warning', free: 'neutral', pro: 'success' } as const;

export function PlanBadge(): ReactElement | null {
  const { t } = useTranslation();
  const plan = usePlan();
  const name = usePlanName();

  if (plan === 'unknown') return null;
  return (
    <Touchable label={t('plans.badgeLabel', { name })} onPress={openPaywall} style={styles.badge}>
      <Pill label={name} tone={PLAN_TONES[plan]} icon={plan === 'free' ? undefined : 'sparkles'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: sizeTokens.touchTarget, flexShrink: 1, justifyContent: 'center' },
});
