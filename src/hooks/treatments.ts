import type { UseQueryResult } from '@tanstack/react-query';
import { loadTreatmentOverview, type TreatmentOverview } from '@/services/overviews';
import {
  deleteTreatment,
  saveTreatment,
  suspendTreatment,
  type TreatmentDeletion,
  type TreatmentInput,
  type TreatmentResult,
} from '@/services/treatments';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useWrite, type Mutation } from './useWrite';

export function useTreatmentOverviewQuery(
  treatmentId: string,
): UseQueryResult<TreatmentOverview | null> {
  return useDatabaseQuery(['treatments', treatmentId], (connection) =>
    loadTreatmentOverview(connection, treatmentId),
  );
}

export function useSaveTreatment(): Mutation<TreatmentInput, TreatmentResult> {
  return useWrite(saveTreatment);
}

export function useSuspendTreatment(): Mutation<string> {
  return useWrite(suspendTreatment);
}

export function useDeleteTreatment(): Mutation<TreatmentDeletion> {
  return useWrite(deleteTreatment);
}
