import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { goBackWithToast } from '@/components/common/goBack';
import type { DeletionTarget } from '@/database/dependentCounts';
import { useDependentCountsQuery } from '@/hooks/pets';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { describeCounts } from '@/i18n/descriptions';

interface CascadeDeleteDialogProps {
  name: string;
  target: DeletionTarget;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

/** Says how many records go with an owner or a pet, then deletes it and leaves its screen. */
export function CascadeDeleteDialog({
  name,
  target,
  onDelete,
  onClose,
}: CascadeDeleteDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useDependentCountsQuery(target);

  const deletion = useAsyncAction(async () => {
    await onDelete();
    goBackWithToast(t('common.cascade.deleted', { name }));
  });

  if (query.isPending) return null;
  const counts = query.data ? describeCounts(query.data) : t('common.cascade.allRecords');
  return (
    <ConfirmDialog
      title={t('common.cascade.title', { name })}
      message={counts ? t('common.cascade.message', { counts }) : t('common.irreversible')}
      actions={[
        {
          label: t('common.delete'),
          tone: 'danger',
          isLoading: deletion.isRunning,
          onPress: deletion.run,
        },
      ]}
      onDismiss={onClose}
    />
  );
}
