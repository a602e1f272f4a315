import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { cardStyles } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { listRowStyles } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { PlanBadge } from '@/components/plans/PlanBadge';
import { Logo } from '@/design/artwork/Logo';
import { useSettings } from '@/hooks/settings';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { joinDetails } from '@/i18n/listFormats';

export function PracticeCard(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const hasLargeText = useHasLargeText();
  const name = settings.practiceName || t('more.unnamedPractice');

  return (
    <Row wrap style={[cardStyles.dark, styles.card]}>
      <Touchable
        label={name}
        onPress={() => router.navigate('/settings/practice')}
        style={[listRowStyles.row, hasLargeText ? styles.fullWidth : styles.fill]}
      >
        <Logo size={44} />
        <Column fill>
          <AppText variant="rowTitle" color="surface">
            {name}
          </AppText>
          <AppText variant="caption" color="textOnDark">
            {joinDetails([
              t(`regions.${settings.region}`),
              t('settings.hoursValue', { ...settings }),
            ])}
          </AppText>
        </Column>
      </Touchable>
      <PlanBadge />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 2 },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
});
