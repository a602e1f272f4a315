import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface NoResultsStateProps {
  query: string;
}

export function NoResultsState({ query }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      appearance={{ icon: 'search', tone: 'primary' }}
      title={t('common.noResults.title')}
      message={t('common.noResults.message', { query })}
    />
  );
}
