import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onDismiss: () => void;
}

export function DiscardDialog({ onDiscard, onDismiss }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      actions={[{ label: t('common.discard.confirm'), tone: 'danger', onPress: onDiscard }]}
      dismissLabel={t('common.discard.dismiss')}
      onDismiss={onDismiss}
    />
  );
}
