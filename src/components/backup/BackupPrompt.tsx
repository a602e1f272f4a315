import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { isOlderThanBackupInterval, useBackupAge } from '@/hooks/backup';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';

export function BackupPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { backupPromptDismissedOn } = useSettings();
  const today = useToday();
  const { description, isStale } = useBackupAge();
  const update = useAsyncAction(useUpdateSettings());

  if (!isStale || !isOlderThanBackupInterval(backupPromptDismissedOn, today)) return null;
  return (
    <Notice
      tone="warning"
      icon="shield-outline"
      message={t('backup.prompt', { description })}
      actions={[
        { label: t('backup.create'), onPress: () => router.navigate('/backup') },
        {
          label: t('common.notNow'),
          onPress: () => update.run({ backupPromptDismissedOn: today }),
        },
      ]}
    />
  );
}
