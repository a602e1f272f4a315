import { useCallback, type ReactElement } from 'react';
import { NoResultsState } from '@/components/common/NoResultsState';
import { PagedList } from '@/components/common/PagedList';
import type { PetListRow } from '@/database/pets';
import { usePetListQuery } from '@/hooks/pets';
import { PetListItem } from './PetListItem';

interface PetListProps {
  query: string;
  includesDeceased?: boolean;
  emptyState: ReactElement;
  onSelect: (petId: string) => void;
}

export function PetList({
  query,
  includesDeceased,
  emptyState,
  onSelect,
}: PetListProps): ReactElement {
  const list = usePetListQuery(query, { includesDeceased });
  const renderPet = useCallback(
    (pet: PetListRow) => (
      <PetListItem pet={pet} isInTreatment={pet.isInTreatment} onPress={() => onSelect(pet.id)} />
    ),
    [onSelect],
  );

  return (
    <PagedList
      isGrouped
      list={list}
      scrollResetKey={query}
      renderRow={renderPet}
      emptyState={query ? <NoResultsState query={query} /> : emptyState}
    />
  );
}
