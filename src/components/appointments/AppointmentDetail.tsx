import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { DeleteButton } from '@/components/common/DeleteButton';
import { goBackWithToast } from '@/components/common/goBack';
import { Grid } from '@/components/common/Grid';
import { RoundButton } from '@/components/common/RoundButton';
import { StackScreen } from '@/components/common/StackScreen';
import { MessageButton } from '@/components/messages/MessageButton';
import { OwnerContactRow } from '@/components/owners/OwnerContactRow';
import { PetBanner } from '@/components/pets/PetBanner';
import { isGroomingService } from '@/domain/appointments';
import type { AppointmentWithPet } from '@/domain/entities';
import { getPetOwner } from '@/domain/owners';
import { useDeleteAppointment } from '@/hooks/appointments';
import { buildConfirmationDraft, buildPickupDraft } from '@/services/messageDrafts';
import { openVisitSheet } from '@/stores/visitSheetStore';
import { AppointmentFacts } from './AppointmentFacts';
import { useOutcomeChange } from './useOutcomeChange';

interface AppointmentDetailProps {
  appointment: AppointmentWithPet;
}

export function AppointmentDetail({ appointment }: AppointmentDetailProps): ReactElement {
  const { t } = useTranslation();
  const changeOutcome = useOutcomeChange();
  const deleteAppointment = useDeleteAppointment();
  const { id, status, services, pet } = appointment;

  const reopenProps = {
    label: t('appointments.reopen'),
    icon: 'arrow-undo-outline',
    onPress: () => changeOutcome(appointment, 'pending'),
  } as const;
  const primaryButtons = {
    pending: (
      <ActionButton
        tone="success"
        icon="checkmark"
        label={t('appointments.markAttended')}
        onPress={() => changeOutcome(appointment, 'attended')}
      />
    ),
    attended: (
      <ActionButton
        icon="clipboard-outline"
        label={t('visits.open')}
        onPress={() => openVisitSheet({ appointmentId: id })}
      />
    ),
    cancelled: <ActionButton {...reopenProps} />,
  };

  return (
    <StackScreen
      title={t('appointments.appointment')}
      action={
        <RoundButton
          label={t('appointments.edit')}
          icon="create-outline"
          onPress={() => router.navigate(`/appointments/${id}/edit`)}
        />
      }
      footer={primaryButtons[status]}
    >
      <AppointmentFacts appointment={appointment} />
      <PetBanner
        pet={pet}
        action={{
          label: t('common.openRecord'),
          onPress: () => router.navigate(`/pets/${pet.id}`),
        }}
      />
      <Card>
        <OwnerContactRow
          owner={getPetOwner(pet)}
          onPress={() => router.navigate(`/owners/${pet.ownerId}`)}
        />
        {status === 'pending' && !pet.deceasedOn && (
          <MessageButton
            label={t('appointments.confirm')}
            draft={buildConfirmationDraft(appointment)}
          />
        )}
        {status !== 'cancelled' && !pet.deceasedOn && services.some(isGroomingService) && (
          <MessageButton label={t('messages.names.pickup')} draft={buildPickupDraft(appointment)} />
        )}
      </Card>
      {status === 'pending' && (
        <Grid minCellWidth={130}>
          <ActionButton
            variant="soft"
            tone="warning"
            label={t('appointments.outcomes.noShow')}
            onPress={() => changeOutcome(appointment, 'noShow')}
          />
          <ActionButton
            variant="soft"
            tone="danger"
            label={t('appointments.cancel')}
            onPress={() => changeOutcome(appointment, 'cancelled')}
          />
        </Grid>
      )}
      {status === 'attended' && <ActionButton variant="soft" {...reopenProps} />}
      <DeleteButton
        label={t('appointments.delete')}
        message={t('appointments.deleteMessage')}
        onDelete={() => deleteAppointment(id)}
        onDeleted={() => goBackWithToast(t('appointments.deleted'))}
      />
    </StackScreen>
  );
}
