import type { ReactElement } from 'react';
import { NoResultsState } from '@/components/common/NoResultsState';
import { PagedList } from '@/components/common/PagedList';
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
  return (
    <PagedList
      isGrouped
      list={list}
      scrollResetKey={query}
      renderRow={(pet) => (
        <PetListItem pet={pet} isInTreatment={pet.isInTreatment} onPress={() => onSelect(pet.id)} />
      )}
      emptyState={query ? <NoResultsState query={query} /> : emptyState}
    />
  );
}
