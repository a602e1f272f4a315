import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { showToast } from '@/components/common/showToast';
import type { PetDetail } from '@/domain/entities';
import { useFutureAppointmentCountQuery } from '@/hooks/appointments';
import { useMarkPetDeceased } from '@/hooks/pets';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface DeceasedDialogProps {
  pet: PetDetail;
  onClose: () => void;
}

export function DeceasedDialog({ pet, onClose }: DeceasedDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: appointmentCount = 0, isPending } = useFutureAppointmentCountQuery(pet.id);
  const markPetDeceased = useMarkPetDeceased();

  const marking = useAsyncAction(async () => {
    await markPetDeceased(pet.id);
    onClose();
    showToast(t('petRecord.deceased.marked'));
  });

  if (isPending) return null;
  return (
    <ConfirmDialog
      title={t('petRecord.deceased.title', { name: pet.name })}
      message={t('petRecord.deceased.message', { count: appointmentCount })}
      actions={[
        {
          label: t('petRecord.deceased.confirm'),
          isLoading: marking.isRunning,
          onPress: marking.run,
        },
      ]}
      onDismiss={onClose}
    />
  );
}
