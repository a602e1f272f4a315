import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OverlapWarning } from '@/components/appointments/OverlapWarning';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { getDatePart, getTimePart } from '@/domain/dates';
import {
  calculateRebookingStart,
  findRebookingWeekCount,
  REBOOKING_WEEK_COUNTS,
} from '@/domain/visits';
import { formatDateTime, formatLongDate } from '@/i18n/dateFormats';
import type { VisitDraft } from '@/services/visitDraft';
import type { VisitForm } from './useVisitForm';

interface RebookingFieldProps {
  form: VisitForm;
  draft: VisitDraft;
}

export function RebookingField({ form, draft }: RebookingFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'rebookingWeekCount' });
  const { appointment, rebooking } = draft;

  if (rebooking && findRebookingWeekCount(appointment, rebooking) === null) {
    return (
      <Notice
        icon="calendar-outline"
        message={t('visits.alreadyRebooked', { dateTime: formatDateTime(rebooking.start) })}
      />
    );
  }

  const start =
    field.value === null ? null : calculateRebookingStart(appointment.start, field.value);
  const caption = start
    ? t('visits.rebookingStart', {
        date: formatLongDate(getDatePart(start)),
        time: getTimePart(start),
      })
    : undefined;
  return (
    <>
      <FieldFrame label={t('visits.rebook')} caption={caption}>
        <Row wrap role="radiogroup">
          {REBOOKING_WEEK_COUNTS.map((weekCount) => (
            <ChoiceChip
              key={weekCount}
              label={t('visits.weekCount', { weekCount })}
              isSelected={weekCount === field.value}
              onPress={() => field.onChange(weekCount === field.value ? null : weekCount)}
            />
          ))}
        </Row>
      </FieldFrame>
      {start !== null && (
        <OverlapWarning
          start={start}
          durationMin={appointment.durationMin}
          appointmentId={rebooking?.id}
        />
      )}
    </>
  );
}
