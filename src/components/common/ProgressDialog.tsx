import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colorTokens } from '@/design/tokens';
import { Column } from './Column';
import { DialogFrame } from './DialogFrame';
import { ProgressMeter } from './ProgressMeter';
import { Row } from './Row';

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
      <Row gap="md">
        {/* The native spinner keeps turning while JavaScript is busy. */}
        <ActivityIndicator aria-hidden color={colorTokens.primary} />
        <Column fill>
          <ProgressMeter label={title} fraction={progress} />
        </Column>
      </Row>
    </DialogFrame>
  );
}
