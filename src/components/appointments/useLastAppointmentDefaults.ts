import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useLastAppointmentQuery } from '@/hooks/appointments';
import type { AppointmentOutput, AppointmentValues } from '@/validation/appointmentSchema';

/** Starts the form from the pet's last services and duration, except where the user has chosen. */
export function useLastAppointmentDefaults(
  { getFieldState, resetField }: UseFormReturn<AppointmentValues, unknown, AppointmentOutput>,
  petId: string,
): void {
  const { data: lastAppointment } = useLastAppointmentQuery(petId);

  useEffect(() => {
    if (!lastAppointment) return;
    if (!getFieldState('services').isDirty)
      resetField('services', { defaultValue: lastAppointment.services });
    if (!getFieldState('durationMin').isDirty)
      resetField('durationMin', { defaultValue: String(lastAppointment.durationMin) });
  }, [lastAppointment, getFieldState, resetField]);
}
