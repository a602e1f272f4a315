import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentEditor } from '@/components/appointments/AppointmentEditor';
import { RecordLoader } from '@/components/common/RecordLoader';
import { getDatePart, getTimePart } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import { useAppointmentQuery } from '@/hooks/appointments';
import { useRouteId } from '@/hooks/useRouteParams';
import type { AppointmentValues } from '@/validation/appointmentSchema';

function toAppointmentValues({
  petId,
  start,
  services,
  durationMin,
  notes,
}: Appointment): AppointmentValues {
  return {
    petId,
    services,
    date: getDatePart(start),
    time: getTimePart(start),
    durationMin: String(durationMin),
    notes: notes ?? '',
  };
}

export default function EditAppointmentRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useAppointmentQuery(useRouteId());
  return (
    <RecordLoader title={t('appointments.edit')} query={query}>
      {(appointment) => (
        <AppointmentEditor
          appointment={appointment}
          defaultValues={toAppointmentValues(appointment)}
        />
      )}
    </RecordLoader>
  );
}
