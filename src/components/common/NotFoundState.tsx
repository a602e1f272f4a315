import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { goBack } from './goBack';

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      appearance={{ icon: 'help', tone: 'primary' }}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    >
      <ActionButton label={t('common.notFound.action')} onPress={goBack} />
    </EmptyState>
  );
}
