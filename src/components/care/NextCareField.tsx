import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PresetNumberField } from '@/components/common/form/PresetNumberField';
import { addDaysToLocalDate, type LocalDate } from '@/domain/dates';
import type { CareType } from '@/domain/entities';
import { INTERVAL_PRESETS } from '@/domain/reminders';
import { formatDate } from '@/i18n/dateFormats';
import { joinDetails } from '@/i18n/listFormats';
import { formatInterval } from '@/i18n/numberFormats';
import { intervalDaysSchema } from '@/validation/fields';

interface NextCareFieldProps {
  type: CareType;
  /** The path of the interval in the enclosing form. */
  name: string;
  performedOn: LocalDate;
}

export function NextCareField({ type, name, performedOn }: NextCareFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const intervalDays = intervalDaysSchema.safeParse(useWatch({ control, name })).data;
  const nextDate = intervalDays ? formatDate(addDaysToLocalDate(performedOn, intervalDays)) : null;

  return (
    <PresetNumberField
      control={control}
      name={name}
      label={joinDetails([t(`care.next.${type}`), nextDate])}
      presets={INTERVAL_PRESETS[type]}
      getPresetLabel={(preset) => (preset === 0 ? t('care.noNext') : formatInterval(preset))}
      customLabel={t('care.customInterval')}
      unit={t('units.dayUnit')}
    />
  );
}
