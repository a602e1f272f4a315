import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureStrip } from '@/components/common/FigureStrip';
import { getDatePart } from '@/domain/dates';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/useClock';
import { formatRelativeDate } from '@/i18n/dateFormats';
import { formatPrice } from '@/i18n/numberFormats';
import type { OwnerOverview } from '@/services/overviews';

interface OwnerFiguresProps {
  overview: OwnerOverview;
}

export function OwnerFigures({ overview }: OwnerFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const today = useToday();
  const { lastVisitAt } = overview.owner;
  const { noShowCount, unpaidMinorUnits } = overview.totals;

  return (
    <FigureStrip
      figures={[
        {
          label: t('owners.lastVisit'),
          value: lastVisitAt
            ? formatRelativeDate(getDatePart(lastVisitAt), today)
            : t('owners.noVisit'),
        },
        {
          label: t('appointments.outcomes.noShow'),
          value: t('owners.noShowCount', { count: noShowCount }),
          color: noShowCount > 0 ? 'warning' : undefined,
        },
        {
          label: t('summary.unpaid'),
          value: formatPrice(unpaidMinorUnits, region),
          color: unpaidMinorUnits > 0 ? 'danger' : undefined,
          onPress: overview.unpaidAppointmentId
            ? () => router.navigate(`/appointments/${overview.unpaidAppointmentId}`)
            : undefined,
        },
      ]}
    />
  );
}
