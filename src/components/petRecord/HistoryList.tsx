import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { CARE_APPEARANCES } from '@/design/icons';
import { usePetHistoryQuery } from '@/hooks/pets';
import { HistoryListItem } from './HistoryListItem';

interface HistoryListProps {
  petId: string;
  content: 'history' | 'treatments';
  header: ReactElement;
}

export function HistoryList({ petId, content, header }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const isHistory = content === 'history';
  const list = usePetHistoryQuery(
    petId,
    isHistory ? ['appointment', 'care', 'treatment'] : ['treatment'],
  );

  return (
    <PagedList
      list={list}
      header={header}
      renderRow={(entry, index) => (
        <HistoryListItem entry={entry} isLast={index === list.rows.length - 1} />
      )}
      emptyState={
        <EmptyState
          isCompact
          appearance={CARE_APPEARANCES[isHistory ? 'followUp' : 'medication']}
          title={t(`petRecord.empty.${content}.title`)}
          message={t(`petRecord.empty.${content}.message`)}
        />
      }
    />
  );
}
