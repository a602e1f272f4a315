import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { spaceTokens } from '@/design/tokens';
import type { LocalDate } from '@/domain/dates';
import { useDayTotalsQuery } from '@/hooks/appointments';
import { useSettings } from '@/hooks/settings';
import { joinDetails } from '@/i18n/listFormats';
import { formatPrice } from '@/i18n/numberFormats';

interface DayTotalProps {
  date: LocalDate;
}

export function DayTotal({ date }: DayTotalProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const { paidMinorUnits = 0, unpaidMinorUnits = 0 } = useDayTotalsQuery(date).data ?? {};
  const totalMinorUnits = paidMinorUnits + unpaidMinorUnits;

  return (
    <View style={styles.total}>
      {totalMinorUnits > 0 && (
        <AppText variant="label" color="neutral">
          {joinDetails([
            t('agenda.dayTotal', { price: formatPrice(totalMinorUnits, region) }),
            unpaidMinorUnits > 0 &&
              t('agenda.dayUnpaid', { price: formatPrice(unpaidMinorUnits, region) }),
          ])}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  total: {
    alignItems: 'flex-end',
    paddingHorizontal: spaceTokens.lg,
    paddingTop: 2,
    paddingBottom: 6,
  },
});
