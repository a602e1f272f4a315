import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from '@/components/common/ActionButton';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { ProgressDialog } from '@/components/common/ProgressDialog';
import { showToast } from '@/components/common/showToast';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useReplacedAtQuery, useRestoreBackup } from '@/hooks/backup';
import { useProgressAction } from '@/hooks/useProgressAction';
import { formatDateTime } from '@/i18n/dateFormats';
import {
  inspectBackupFile,
  inspectReplacedData,
  type RestorePreview,
} from '@/services/backup/restoreBackup';
import type { ValidatedBackup } from '@/services/backup/validateSnapshot';
import { CountComparison } from './CountComparison';

interface RestoreButtonProps extends Pick<ActionButtonProps, 'label' | 'variant' | 'icon'> {
  /** `replacedData` undoes the last restore. */
  source?: 'file' | 'replacedData';
  onBeforeRestore?: () => Promise<void>;
}

export function RestoreButton({
  source = 'file',
  onBeforeRestore,
  ...buttonProps
}: RestoreButtonProps): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const restoreBackup = useRestoreBackup();
  const { data: replacedAt } = useReplacedAtQuery();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const inspection = useProgressAction(async (reportProgress) => {
    if (source === 'replacedData')
      return setPreview(await inspectReplacedData(dependencies, reportProgress));
    const file = await dependencies.fileGateway.pickFile();
    if (file) setPreview(await inspectBackupFile(dependencies, file, reportProgress));
  }, setErrorMessage);

  const restoration = useProgressAction(async (reportProgress, backup: ValidatedBackup) => {
    setPreview(null);
    await onBeforeRestore?.();
    await restoreBackup({ backup, reportProgress });
    showToast(t('backup.restored'));
  }, setErrorMessage);

  return (
    <>
      <ActionButton {...buttonProps} onPress={inspection.run} />
      <ProgressDialog title={t('backup.inspecting')} progress={inspection.progress} />
      <ProgressDialog title={t('backup.restoring')} progress={restoration.progress} />
      {preview && (
        <ConfirmDialog
          title={t('backup.preview.title')}
          message={t('backup.preview.message', {
            dateTime: formatDateTime(preview.backup.manifest.createdAt),
          })}
          actions={[
            { label: t('backup.preview.confirm'), onPress: () => restoration.run(preview.backup) },
          ]}
          onDismiss={() => setPreview(null)}
        >
          <CountComparison preview={preview} />
          {source === 'file' && !!replacedAt && (
            <Notice
              tone="warning"
              message={t('backup.preview.replacesKeptData', {
                dateTime: formatDateTime(replacedAt),
              })}
            />
          )}
        </ConfirmDialog>
      )}
      {errorMessage !== null && (
        <ConfirmDialog
          title={t('backup.failed')}
          message={`${errorMessage} ${t('backup.unchanged')}`}
          actions={[]}
          dismissLabel={t('common.accept')}
          onDismiss={() => setErrorMessage(null)}
        />
      )}
    </>
  );
}
