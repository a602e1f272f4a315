import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AppointmentEditor } from '@/components/appointments/AppointmentEditor';
import { DEFAULT_DURATION_MIN } from '@/domain/appointments';
import { useRouteDate, useRoutePetId } from '@/hooks/useRouteParams';
import { timeSchema } from '@/validation/appointmentSchema';

export default function NewAppointmentRoute(): ReactElement {
  const petId = useRoutePetId();
  const date = useRouteDate();
  const time = timeSchema.safeParse(useLocalSearchParams().time).data ?? '';

  return (
    <AppointmentEditor
      defaultValues={{
        petId,
        date,
        time,
        services: [],
        durationMin: String(DEFAULT_DURATION_MIN),
        notes: '',
      }}
    />
  );
}
