import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogFrame } from './DialogFrame';
import { ProgressMeter } from './ProgressMeter';

interface ProgressDialogProps {
  title: string;
  /** The dialog is hidden while this is null. */
  progress: number | null;
}

export function ProgressDialog({ title, progress }: ProgressDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (progress === null) return null;
  return (
    <DialogFrame title={title} message={t('common.keepOpen')}>
      <ProgressMeter label={title} fraction={progress} />
    </DialogFrame>
  );
}
