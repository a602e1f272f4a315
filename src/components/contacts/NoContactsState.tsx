import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { NoResultsState } from '@/components/common/NoResultsState';

interface NoContactsStateProps {
  query: string;
}

export function NoContactsState({ query }: NoContactsStateProps): ReactElement {
  const { t } = useTranslation();
  if (query) return <NoResultsState query={query} />;
  return (
    <EmptyState
      appearance={{ icon: 'people', tone: 'primary' }}
      title={t('contacts.empty.title')}
      message={t('contacts.empty.message')}
    />
  );
}
