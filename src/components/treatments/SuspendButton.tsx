import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { showToast } from '@/components/common/showToast';
import { useSuspendTreatment } from '@/hooks/treatments';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure } from '@/hooks/useDisclosure';

interface SuspendButtonProps {
  treatmentId: string;
}

export function SuspendButton({ treatmentId }: SuspendButtonProps): ReactElement {
  const { t } = useTranslation();
  const suspendTreatment = useSuspendTreatment();
  const dialog = useDisclosure();

  const suspension = useAsyncAction(async () => {
    await suspendTreatment(treatmentId);
    dialog.close();
    showToast(t('treatments.suspension.done'));
  });

  return (
    <>
      <ActionButton
        variant="soft"
        tone="warning"
        icon="pause"
        label={t('treatments.suspension.action')}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('treatments.suspension.title')}
          message={t('treatments.suspension.message')}
          actions={[
            {
              label: t('treatments.suspension.confirm'),
              isLoading: suspension.isRunning,
              onPress: suspension.run,
            },
          ]}
          onDismiss={dialog.close}
        />
      )}
    </>
  );
}
