import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';
import { openTab } from '@/components/common/openTab';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import type { AppointmentWithPet } from '@/domain/entities';
import { UpcomingAppointmentRow } from './UpcomingAppointmentRow';

interface UpcomingAppointmentsProps {
  appointments: AppointmentWithPet[];
}

export function UpcomingAppointments({ appointments }: UpcomingAppointmentsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section
      title={t('dashboard.upcoming')}
      action={{ label: t('dashboard.seeAgenda'), onPress: () => openTab('/agenda') }}
    >
      {appointments.length > 0 ? (
        <RowGroup>
          {appointments.map((appointment) => (
            <UpcomingAppointmentRow key={appointment.id} appointment={appointment} />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          isCompact
          appearance={{ icon: 'calendar', tone: 'primary' }}
          title={t('dashboard.noUpcoming.title')}
          message={t('dashboard.noUpcoming.message')}
        >
          <ActionButton
            variant="soft"
            label={t('agenda.book')}
            onPress={() => router.navigate('/appointments/new')}
          />
        </EmptyState>
      )}
    </Section>
  );
}
