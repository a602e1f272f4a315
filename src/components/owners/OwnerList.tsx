import { useCallback, type ReactElement } from 'react';
import { InitialsAvatar } from '@/components/common/InitialsAvatar';
import { ListRow } from '@/components/common/ListRow';
import { NoResultsState } from '@/components/common/NoResultsState';
import { PagedList } from '@/components/common/PagedList';
import type { OwnerListRow } from '@/database/owners';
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
  const renderOwner = useCallback(
    ({ id, name, phone, petNames }: OwnerListRow) => (
      <ListRow
        title={name}
        caption={joinDetails([describePhone(phone, region), joinWithAnd(petNames)])}
        captionLineCount={2}
        leading={<InitialsAvatar name={name} />}
        onPress={() => onSelect(id)}
      />
    ),
    [onSelect, region],
  );

  return (
    <PagedList
      isGrouped
      list={list}
      scrollResetKey={query}
      renderRow={renderOwner}
      emptyState={query ? <NoResultsState query={query} /> : emptyState}
    />
  );
}
