import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentDetail } from '@/components/appointments/AppointmentDetail';
import { RecordLoader } from '@/components/common/RecordLoader';
import { useAppointmentQuery } from '@/hooks/appointments';
import { useRouteId } from '@/hooks/useRouteParams';

export default function AppointmentDetailRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useAppointmentQuery(useRouteId());
  return (
    <RecordLoader title={t('appointments.appointment')} query={query}>
      {(appointment) => <AppointmentDetail appointment={appointment} />}
    </RecordLoader>
  );
}
