import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { LabeledValue } from '@/components/common/LabeledValue';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { getDatePart } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import { capitalizeText } from '@/domain/text';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/useClock';
import { findRelativeDayName, formatLongDate } from '@/i18n/dateFormats';
import { describeTimeSpan } from '@/i18n/descriptions';
import { joinDetails } from '@/i18n/listFormats';
import { formatDuration, formatPrice } from '@/i18n/numberFormats';
import { describeOutcome } from './describeOutcome';
import { ServicePill } from './ServicePill';

interface AppointmentFactsProps {
  appointment: Appointment;
}

export function AppointmentFacts({ appointment }: AppointmentFactsProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const today = useToday();
  const { start, durationMin, services, confirmedAt, priceMinorUnits, isPaid, notes } = appointment;
  const date = getDatePart(start);

  return (
    <Card>
      <Column>
        <Row wrap justify="space-between">
          <AppText variant="title">{describeTimeSpan(appointment)}</AppText>
          <Pill {...describeOutcome(appointment, today)} />
        </Row>
        <AppText color="neutral">
          {capitalizeText(
            joinDetails([
              findRelativeDayName(date, today),
              formatLongDate(date, today),
              formatDuration(durationMin),
            ]),
          )}
        </AppText>
      </Column>
      <Row wrap gap="xs">
        {services.map((service) => (
          <ServicePill key={service} service={service} />
        ))}
        {!!confirmedAt && (
          <Pill tone="success" icon="logo-whatsapp" label={t('messages.notified')} />
        )}
      </Row>
      {priceMinorUnits !== null && (
        <LabeledValue
          label={t('visits.price')}
          value={joinDetails([
            formatPrice(priceMinorUnits, region),
            t(isPaid ? 'visits.paid' : 'summary.unpaid'),
          ])}
        />
      )}
      <LabeledValue label={t('common.notes')} value={notes} />
    </Card>
  );
}
