import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card, cardStyles } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { EmptyState } from '@/components/common/EmptyState';
import { FigureStrip } from '@/components/common/FigureStrip';
import { IconBadge } from '@/components/common/IconBadge';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { CARE_APPEARANCES } from '@/design/icons';
import { useSettings } from '@/hooks/settings';
import { getCareName } from '@/i18n/descriptions';
import { formatPrice } from '@/i18n/numberFormats';
import type { MonthOverview } from '@/services/overviews';

interface MonthReportProps {
  overview: MonthOverview;
}

export function MonthReport({ overview }: MonthReportProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const { attendedCount, cancelledCount, noShowCount, paidMinorUnits, unpaidMinorUnits } =
    overview.totals;
  const [topService] = overview.serviceCounts;

  if (attendedCount + cancelledCount + noShowCount === 0) {
    return (
      <EmptyState
        appearance={{ icon: 'bar-chart', tone: 'primary' }}
        title={t('summary.empty.title')}
        message={t('summary.empty.message')}
      />
    );
  }

  return (
    <>
      <View style={cardStyles.dark}>
        <Row wrap align="flex-end" justify="space-between" style={cardStyles.darkHeader}>
          <Column>
            <AppText variant="title" color="surface">
              {formatPrice(paidMinorUnits, region)}
            </AppText>
            <AppText variant="caption" color="textOnDark">
              {t('summary.paid')}
            </AppText>
          </Column>
          <Column>
            <AppText variant="heading" color={unpaidMinorUnits > 0 ? 'dangerOnDark' : 'surface'}>
              {formatPrice(unpaidMinorUnits, region)}
            </AppText>
            <AppText variant="caption" color="textOnDark">
              {t('summary.unpaid')}
            </AppText>
          </Column>
        </Row>
        <FigureStrip
          isOnDark
          figures={[
            { label: t('summary.attended'), value: String(attendedCount) },
            { label: t('summary.cancelled'), value: String(cancelledCount) },
            { label: t('summary.noShows'), value: String(noShowCount) },
          ]}
        />
      </View>
      {topService && (
        <Section title={t('summary.services')}>
          <Card>
            {overview.serviceCounts.map(({ service, appointmentCount }) => (
              <Row key={service} gap="md">
                <IconBadge {...CARE_APPEARANCES[service]} />
                <Column fill gap="sm">
                  <Row wrap justify="space-between">
                    <AppText>{getCareName(service)}</AppText>
                    <AppText variant="emphasis">{appointmentCount}</AppText>
                  </Row>
                  <ProgressMeter
                    label={getCareName(service)}
                    fraction={appointmentCount / topService.appointmentCount}
                    tone={CARE_APPEARANCES[service].tone}
                  />
                </Column>
              </Row>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
