import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportBackupButton } from '@/components/backup/ExportBackupButton';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { DeleteButton } from '@/components/common/DeleteButton';
import { MenuRow } from '@/components/common/MenuRow';
import { Section } from '@/components/common/Section';
import { showToast } from '@/components/common/showToast';
import { StackScreen } from '@/components/common/StackScreen';
import { useBackupAge, useDiscardReplacedData, useReplacedAtQuery } from '@/hooks/backup';
import { formatDateTime } from '@/i18n/dateFormats';

export default function BackupRoute(): ReactElement {
  const { t } = useTranslation();
  const { description, isStale } = useBackupAge();
  const { data: replacedAt } = useReplacedAtQuery();
  const discardReplacedData = useDiscardReplacedData();

  return (
    <StackScreen title={t('backup.title')}>
      <Card>
        <MenuRow
          isDense
          title={description}
          icon={isStale ? 'shield-outline' : 'shield-checkmark'}
          tone={isStale ? 'warning' : 'success'}
        />
        <AppText color="neutral">{t('backup.explanation')}</AppText>
        <ExportBackupButton />
      </Card>
      <Section title={t('backup.restoreTitle')}>
        <Card>
          <AppText color="neutral">{t('backup.restoreExplanation')}</AppText>
          <RestoreButton variant="soft" icon="folder-open-outline" label={t('backup.restore')} />
        </Card>
      </Section>
      {!!replacedAt && (
        <Section title={t('backup.replaced.title')}>
          <Card>
            <AppText color="neutral">
              {t('backup.replaced.message', { dateTime: formatDateTime(replacedAt) })}
            </AppText>
            <RestoreButton
              source="replacedData"
              variant="soft"
              icon="arrow-undo-outline"
              label={t('backup.replaced.undo')}
            />
            <DeleteButton
              label={t('backup.replaced.discard')}
              message={t('backup.replaced.discardMessage')}
              onDelete={discardReplacedData}
              onDeleted={() => showToast(t('backup.replaced.discarded'))}
            />
          </Card>
        </Section>
      )}
    </StackScreen>
  );
}
