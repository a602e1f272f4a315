import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ActionButton } from './ActionButton';
import { ConfirmDialog } from './ConfirmDialog';
import { RoundButton } from './RoundButton';

interface DeleteButtonProps {
  label: string;
  /** What the confirmation dialog says will be lost. */
  message: string;
  isIconOnly?: boolean;
  onDelete: () => Promise<void>;
  onDeleted: () => void;
}

export function DeleteButton({
  label,
  message,
  isIconOnly,
  onDelete,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const deletion = useAsyncAction(async () => {
    await onDelete();
    dialog.close();
    onDeleted();
  });

  return (
    <>
      {isIconOnly ? (
        <RoundButton
          label={label}
          icon="trash-outline"
          color="danger"
          background="dangerSoft"
          onPress={dialog.open}
        />
      ) : (
        <ActionButton
          label={label}
          icon="trash-outline"
          variant="text"
          tone="danger"
          onPress={dialog.open}
        />
      )}
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('common.question', { action: label })}
          message={message}
          actions={[
            {
              label: t('common.delete'),
              tone: 'danger',
              isLoading: deletion.isRunning,
              onPress: deletion.run,
            },
          ]}
          onDismiss={dialog.close}
        />
      )}
    </>
  );
}
