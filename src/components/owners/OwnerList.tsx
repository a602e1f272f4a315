import type { ReactElement } from 'react';
import { InitialsAvatar } from '@/components/common/InitialsAvatar';
import { ListRow } from '@/components/common/ListRow';
import { NoResultsState } from '@/components/common/NoResultsState';
import { PagedList } from '@/components/common/PagedList';
import { useOwnerListQuery } from '@/hooks/owners';
import { useSettings } from '@/hooks/settings';
import { describePhone } from '@/i18n/descriptions';
import { joinDetails, joinWithAnd } from '@/i18n/listFormats';

interface OwnerListProps {
  query: string;
  emptyState: ReactElement;
  onSelect: (ownerId: string) => void;
}

export function OwnerList({ query, emptyState, onSelect }: OwnerListProps): ReactElement {
  const { region } = useSettings();
  const list = useOwnerListQuery(query);

  return (
    <PagedList
      isGrouped
      list={list}
      scrollResetKey={query}
      renderRow={({ id, name, phone, petNames }) => (
        <ListRow
          title={name}
          caption={joinDetails([describePhone(phone, region), joinWithAnd(petNames)])}
          captionLineCount={2}
          leading={<InitialsAvatar name={name} />}
          onPress={() => onSelect(id)}
        />
      )}
      emptyState={query ? <NoResultsState query={query} /> : emptyState}
    />
  );
}
