import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { findOverlaps } from '@/domain/appointments';
import { getDatePart, type LocalDateTime } from '@/domain/dates';
import { useDayAppointmentsQuery } from '@/hooks/appointments';
import { describeTimeSpan } from '@/i18n/descriptions';

interface OverlapWarningProps {
  start: LocalDateTime;
  durationMin: number;
  /** The appointment that is being moved to `start`. */
  appointmentId?: string;
}

export function OverlapWarning({
  start,
  durationMin,
  appointmentId,
}: OverlapWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const appointments = useDayAppointmentsQuery(getDatePart(start)).data?.appointments ?? [];
  const [overlap, ...otherOverlaps] = findOverlaps({ start, durationMin }, appointments).filter(
    ({ id }) => id !== appointmentId,
  );

  if (!overlap) return null;
  return (
    <Notice
      tone="warning"
      icon="warning-outline"
      message={t('appointments.overlap', {
        count: otherOverlaps.length,
        petName: overlap.pet.name,
        timeSpan: describeTimeSpan(overlap),
      })}
    />
  );
}
