import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  cause?: 'load' | 'startup' | 'crash';
  onRetry: () => void;
}

export function ErrorState({ cause = 'load', onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      appearance={{ icon: 'alert-circle-outline', tone: 'danger' }}
      title={t(`common.errorStates.${cause}.title`)}
      message={t(`common.errorStates.${cause}.message`)}
    >
      <ActionButton label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
