import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { DialogFrame } from './DialogFrame';

interface ConfirmDialogProps {
  title: string;
  message: string;
  actions: ActionButtonProps[];
  dismissLabel?: string;
  onDismiss: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  actions,
  dismissLabel,
  children,
  ...frameProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame {...frameProps}>
      {children}
      {actions.map((action) => (
        <ActionButton key={action.label} {...action} />
      ))}
      <ActionButton
        variant="text"
        label={dismissLabel ?? t('common.cancel')}
        onPress={frameProps.onDismiss}
      />
    </DialogFrame>
  );
}
