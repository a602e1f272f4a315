import type { UseQueryResult } from '@tanstack/react-query';
import { findLastPrice } from '@/database/appointments';
import { sortServices } from '@/domain/appointments';
import type { Service } from '@/domain/entities';
import type { CareResult } from '@/services/careRecords';
import { loadVisitDraft, type VisitDraft } from '@/services/visitDraft';
import {
  attendNow,
  saveVisit,
  undoArrival,
  type Arrival,
  type VisitInput,
} from '@/services/visits';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useWrite, type Mutation } from './useWrite';

export function useVisitDraftQuery(appointmentId: string): UseQueryResult<VisitDraft | null> {
  return useDatabaseQuery(['visits', 'draft', appointmentId], (connection) =>
    loadVisitDraft(connection, appointmentId),
  );
}

export function useLastPriceQuery(services: Service[]): UseQueryResult<number | null> {
  return useDatabaseQuery(['visits', 'lastPrice', services], (connection) =>
    findLastPrice(connection, sortServices(services)),
  );
}

export function useSaveVisit(): Mutation<VisitInput, CareResult> {
  return useWrite(saveVisit);
}

export function useAttendNow(): Mutation<string, Arrival> {
  return useWrite(attendNow);
}

export function useUndoArrival(): Mutation<Arrival> {
  return useWrite(undoArrival);
}
