import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '@/components/common/ActionButton';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { goBackWithToast } from '@/components/common/goBack';
import { useDeleteTreatment } from '@/hooks/treatments';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { TreatmentOverview } from '@/services/overviews';

interface DeleteTreatmentButtonProps {
  overview: TreatmentOverview;
}

export function DeleteTreatmentButton({ overview }: DeleteTreatmentButtonProps): ReactElement {
  const { t } = useTranslation();
  const { treatment, activeReminderCount } = overview;
  const deleteTreatment = useDeleteTreatment();
  const dialog = useDisclosure();

  const deletion = useAsyncAction(async (options: { deletesReminders: boolean }) => {
    await deleteTreatment({ treatmentId: treatment.id, ...options });
    goBackWithToast(t('treatments.deletion.done'));
  });

  const deleteAll: ActionButtonProps = {
    label: t(activeReminderCount > 0 ? 'treatments.deletion.withReminders' : 'common.delete'),
    tone: 'danger',
    onPress: () => deletion.run({ deletesReminders: true }),
  };
  const keepReminders: ActionButtonProps = {
    label: t('treatments.deletion.keepReminders'),
    tone: 'danger',
    variant: 'soft',
    onPress: () => deletion.run({ deletesReminders: false }),
  };

  return (
    <>
      <ActionButton
        variant="text"
        tone="danger"
        icon="trash-outline"
        label={t('treatments.deletion.action')}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('common.question', { action: t('treatments.deletion.action') })}
          message={t('treatments.deletion.message', { count: activeReminderCount })}
          actions={activeReminderCount > 0 ? [deleteAll, keepReminders] : [deleteAll]}
          onDismiss={dialog.close}
        />
      )}
    </>
  );
}
