import type { Appearance } from '@/design/icons';
import { getAppointmentOutcome, type AppointmentOutcome } from '@/domain/appointments';
import type { LocalDate } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import { t } from '@/i18n';

const OUTCOME_APPEARANCES: Record<AppointmentOutcome | 'unclosed', Appearance> = {
  pending: { icon: 'time-outline', tone: 'neutral' },
  unclosed: { icon: 'alert-circle', tone: 'warning' },
  attended: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  noShow: { icon: 'remove-circle', tone: 'danger' },
};

/** An appointment of an earlier day that is still pending is flagged as unclosed. */
export function describeOutcome(
  appointment: Appointment,
  today: LocalDate,
): Appearance & { label: string } {
  const isUnclosed = appointment.status === 'pending' && appointment.start < today;
  const name = isUnclosed ? 'unclosed' : getAppointmentOutcome(appointment);
  return { ...OUTCOME_APPEARANCES[name], label: t(`appointments.outcomes.${name}`) };
}
