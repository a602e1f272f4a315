import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { getFollowUpDate } from '@/domain/treatments';
import { useToday } from '@/hooks/useClock';
import { formatShortDate } from '@/i18n/dateFormats';
import { durationDaysSchema, type TreatmentValues } from '@/validation/treatmentSchema';

/** Says which reminders the enclosing treatment form will create. */
export function ReminderPreview(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = useFormContext<TreatmentValues>();
  const [medicationValues, startDate] = useWatch({ control, name: ['medications', 'startDate'] });

  const medications = medicationValues.map(({ durationDays }) => ({
    durationDays: durationDaysSchema.safeParse(durationDays).data ?? 0,
  }));
  const reminderCount = medications.reduce((sum, { durationDays }) => sum + durationDays, 0);
  const followUpDate = formatShortDate(getFollowUpDate({ startDate, medications }), today);

  return (
    <Notice
      icon="notifications-outline"
      message={t('treatments.reminderPreview', { count: reminderCount, date: followUpDate })}
    />
  );
}
