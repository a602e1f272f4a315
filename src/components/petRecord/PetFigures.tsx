import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureStrip, type Figure } from '@/components/common/FigureStrip';
import { WeightSparkline } from '@/components/weights/WeightSparkline';
import { getDatePart } from '@/domain/dates';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/useClock';
import { formatDate, formatRelativeDate } from '@/i18n/dateFormats';
import { formatWeight } from '@/i18n/numberFormats';
import type { PetOverview } from '@/services/overviews';

interface PetFiguresProps {
  overview: PetOverview;
  onShowReminders: () => void;
}

const VACCINATION_COLORS = {
  overdue: 'danger',
  due: 'warning',
  upToDate: 'success',
  unknown: 'text',
} as const;

export function PetFigures({ overview, onShowReminders }: PetFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const today = useToday();
  const { pet, recentWeights, vaccination, nextAppointment } = overview;

  const weightFigure: Figure = {
    label: t('pets.fields.weight'),
    value: pet.weightKg ? formatWeight(pet.weightKg, region) : t('petRecord.noData'),
    accessory: <WeightSparkline measurements={recentWeights} />,
    onPress: () => router.navigate(`/pets/${pet.id}/weights`),
  };
  const vaccinationFigure: Figure = {
    label: t('petRecord.vaccinations'),
    value: t(`petRecord.vaccinationStatuses.${vaccination.status}`),
    color: VACCINATION_COLORS[vaccination.status],
    onPress: onShowReminders,
  };
  const appointmentFigure: Figure = {
    label: t('petRecord.nextAppointment'),
    value: nextAppointment
      ? formatRelativeDate(getDatePart(nextAppointment.start), today)
      : t('petRecord.noAppointment'),
    onPress: () =>
      router.navigate(
        nextAppointment
          ? `/appointments/${nextAppointment.id}`
          : { pathname: '/appointments/new', params: { petId: pet.id } },
      ),
  };
  const otherFigures = pet.deceasedOn
    ? [{ label: t('petRecord.deceased.date'), value: formatDate(pet.deceasedOn) }]
    : [vaccinationFigure, appointmentFigure];

  return <FigureStrip figures={[weightFigure, ...otherFigures]} />;
}
