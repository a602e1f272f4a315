import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ProgressDialog } from '@/components/common/ProgressDialog';
import { showToast } from '@/components/common/showToast';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useUpdateSettings } from '@/hooks/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useClock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useProgressAction } from '@/hooks/useProgressAction';
import { createBackupFile } from '@/services/backup/exportBackup';

export function ExportBackupButton(): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const now = useNow();
  const updateSettings = useUpdateSettings();
  const savedQuestion = useDisclosure();

  const backupExport = useProgressAction(async (reportProgress) => {
    await dependencies.fileGateway.shareFile(await createBackupFile(dependencies, reportProgress));
    // The share sheet does not report a cancel.
    savedQuestion.open();
  });

  const confirmation = useAsyncAction(async () => {
    await updateSettings({ lastBackupAt: now });
    savedQuestion.close();
    showToast(t('backup.confirmed'));
  });

  return (
    <>
      <ActionButton
        icon="share-outline"
        label={t('backup.create')}
        isLoading={backupExport.isRunning}
        onPress={backupExport.run}
      />
      <ProgressDialog title={t('backup.exporting')} progress={backupExport.progress} />
      {savedQuestion.isOpen && (
        <ConfirmDialog
          title={t('backup.savedQuestion.title')}
          message={t('backup.savedQuestion.message')}
          actions={[{ label: t('backup.savedQuestion.yes'), onPress: confirmation.run }]}
          dismissLabel={t('backup.savedQuestion.no')}
          onDismiss={savedQuestion.close}
        />
      )}
    </>
  );
}
