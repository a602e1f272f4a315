import type { UseQueryResult } from '@tanstack/react-query';
import {
  countDependents,
  type DeletionTarget,
  type DependentCounts,
} from '@/database/dependentCounts';
import { countOwners } from '@/database/owners';
import { listPetHistory, type HistoryEntry, type HistoryKind } from '@/database/petHistory';
import { findPetPhoto } from '@/database/petPhotos';
import { countPets, findPet, listOwnerPets, listPets, type PetListRow } from '@/database/pets';
import type { PetDetail, PetSummary } from '@/domain/entities';
import { loadPetOverview, type PetOverview } from '@/services/overviews';
import {
  deletePet,
  markPetDeceased,
  savePet,
  unmarkPetDeceased,
  type PetInput,
} from '@/services/pets';
import { useNow, useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery, type PagedRows } from './usePagedQuery';
import { useWrite, type Mutation } from './useWrite';

export function usePetListQuery(
  query: string,
  { includesDeceased = true } = {},
): PagedRows<PetListRow> {
  const filter = { query, includesDeceased, today: useToday() };
  return usePagedQuery(
    ['pets', 'list', filter],
    (connection, page) => listPets(connection, filter, page),
    { keepsPreviousData: true },
  );
}

export function useOwnerPetsQuery(ownerId: string): PagedRows<PetSummary> {
  return usePagedQuery(['pets', 'byOwner', ownerId], (connection, page) =>
    listOwnerPets(connection, ownerId, page),
  );
}

export function useDirectoryCountsQuery(): UseQueryResult<{ pets: number; owners: number }> {
  return useDatabaseQuery(['pets', 'directoryCounts'], async (connection) => ({
    pets: await countPets(connection),
    owners: await countOwners(connection),
  }));
}

export function usePetQuery(petId: string): UseQueryResult<PetDetail | null> {
  return useDatabaseQuery(['pets', 'record', petId], (connection) => findPet(connection, petId));
}

export function usePetOverviewQuery(petId: string): UseQueryResult<PetOverview | null> {
  const now = useNow();
  return useDatabaseQuery(
    ['pets', 'overview', petId, now],
    (connection) => loadPetOverview(connection, petId, now),
    { keepsPreviousData: true },
  );
}

export function usePetPhotoQuery(petId: string): UseQueryResult<string | null> {
  return useDatabaseQuery(['pets', 'photo', petId], (connection) =>
    findPetPhoto(connection, petId),
  );
}

export function usePetHistoryQuery(petId: string, kinds: HistoryKind[]): PagedRows<HistoryEntry> {
  return usePagedQuery(['pets', 'history', petId, kinds], (connection, page) =>
    listPetHistory(connection, petId, kinds, page),
  );
}

export function useDependentCountsQuery(target: DeletionTarget): UseQueryResult<DependentCounts> {
  return useDatabaseQuery(['pets', 'dependentCounts', target], (connection) =>
    countDependents(connection, target),
  );
}

export function useSavePet(): Mutation<PetInput, string> {
  return useWrite(savePet);
}

export function useDeletePet(): Mutation<string> {
  return useWrite(deletePet);
}

export function useMarkPetDeceased(): Mutation<string> {
  return useWrite(markPetDeceased);
}

export function useUnmarkPetDeceased(): Mutation<string> {
  return useWrite(unmarkPetDeceased);
}
