import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { HeaderPanel } from '@/components/common/HeaderPanel';
import { RoundButton } from '@/components/common/RoundButton';
import { Row } from '@/components/common/Row';
import { PlanBadge } from '@/components/plans/PlanBadge';
import { Logo } from '@/design/artwork/Logo';
import { getDatePart, getTimePart, type LocalTime } from '@/domain/dates';
import { capitalizeText } from '@/domain/text';
import { useSettings } from '@/hooks/settings';
import { useNow } from '@/hooks/useClock';
import { formatLongDate } from '@/i18n/dateFormats';
import { joinDetails } from '@/i18n/listFormats';

function getDayPeriod(time: LocalTime): 'morning' | 'afternoon' | 'night' {
  if (time < '05:00' || time >= '20:00') return 'night';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function DashboardHeader(): ReactElement {
  const { t } = useTranslation();
  const { practiceName } = useSettings();
  const now = useNow();

  return (
    <HeaderPanel>
      <Row>
        <Logo size={32} />
        <AppText variant="figure" maxFontSizeMultiplier={1} style={styles.appName}>
          {t('common.appName')}
        </AppText>
        <PlanBadge />
        <RoundButton
          label={t('common.search')}
          icon="search"
          onPress={() => router.navigate('/search')}
        />
      </Row>
      <Column>
        <AppText variant="title" role="heading">
          {t(`dashboard.greetings.${getDayPeriod(getTimePart(now))}`)}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {capitalizeText(joinDetails([practiceName, formatLongDate(getDatePart(now))]))}
        </AppText>
      </Column>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({ appName: { flexGrow: 1, flexShrink: 0 } });
