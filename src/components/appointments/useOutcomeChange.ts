import { useTranslation } from 'react-i18next';
import { playSuccessHaptic } from '@/components/common/playSuccessHaptic';
import { showToast } from '@/components/common/showToast';
import { getAppointmentOutcome, type AppointmentOutcome } from '@/domain/appointments';
import type { Appointment } from '@/domain/entities';
import { useSetAppointmentOutcome } from '@/hooks/appointments';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { openVisitSheet } from '@/stores/visitSheetStore';

/** Changes an appointment's outcome, with haptics and a toast that offers to undo it. */
export function useOutcomeChange(): (
  appointment: Appointment,
  outcome: AppointmentOutcome,
) => void {
  const { t } = useTranslation();
  const setOutcome = useSetAppointmentOutcome();
  const undo = useAsyncAction(setOutcome);

  async function changeOutcome(
    appointment: Appointment,
    outcome: AppointmentOutcome,
  ): Promise<void> {
    const appointmentId = appointment.id;
    await setOutcome({ appointmentId, outcome });
    playSuccessHaptic();

    const previousState = {
      appointmentId,
      outcome: getAppointmentOutcome(appointment),
      attendedAt: appointment.attendedAt,
    };
    const undoAction = { label: t('common.undo'), onPress: () => undo.run(previousState) };
    const visitAction = {
      label: t('visits.open'),
      onPress: () => openVisitSheet({ appointmentId }),
    };
    showToast(t(`appointments.outcomeToasts.${outcome}`), {
      actions: outcome === 'attended' ? [undoAction, visitAction] : [undoAction],
    });
  }

  return useAsyncAction(changeOutcome, { hasCooldown: true }).run;
}
