import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { openTab } from '@/components/common/openTab';
import { showToast } from '@/components/common/showToast';
import { useEraseAllData } from '@/hooks/backup';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** Offers a backup first, and asks twice. */
export function EraseDataButton(): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'offerBackup' | 'confirm' | null>(null);
  const eraseAllData = useEraseAllData();

  const erasure = useAsyncAction(async () => {
    await eraseAllData();
    openTab('/');
    showToast(t('settings.erase.done'));
  });

  function openBackup(): void {
    setStep(null);
    router.navigate('/backup');
  }

  const backupAction = { label: t('settings.erase.backUpFirst'), onPress: openBackup };
  return (
    <>
      <ActionButton
        variant="soft"
        tone="danger"
        icon="trash-outline"
        label={t('settings.erase.action')}
        onPress={() => setStep('offerBackup')}
      />
      {step === 'offerBackup' && (
        <ConfirmDialog
          title={t('settings.erase.offerTitle')}
          message={t('settings.erase.offerMessage')}
          actions={[
            backupAction,
            {
              label: t('settings.erase.continue'),
              variant: 'soft',
              tone: 'danger',
              onPress: () => setStep('confirm'),
            },
          ]}
          onDismiss={() => setStep(null)}
        />
      )}
      {/* The order of the actions is reversed, so that a double tap cannot confirm both dialogs. */}
      {step === 'confirm' && (
        <ConfirmDialog
          title={t('settings.erase.confirmTitle')}
          message={t('settings.erase.confirmMessage')}
          actions={[
            {
              label: t('settings.erase.confirm'),
              tone: 'danger',
              isLoading: erasure.isRunning,
              onPress: erasure.run,
            },
            { ...backupAction, variant: 'soft' },
          ]}
          onDismiss={() => setStep(null)}
        />
      )}
    </>
  );
}
