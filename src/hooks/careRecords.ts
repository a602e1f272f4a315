import type { UseQueryResult } from '@tanstack/react-query';
import { findCareRecord, findLastLotNumber, listRecentCareTitles } from '@/database/careRecords';
import { listActiveRemindersOfType } from '@/database/reminders';
import type { CareRecord, CareType, PetSummary } from '@/domain/entities';
import {
  deleteCareRecord,
  recordCare,
  type CareInput,
  type CareResult,
} from '@/services/careRecords';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useWrite, type Mutation } from './useWrite';

export interface CareTitleSuggestion {
  title: string;
  /** Known when the pet has a reminder with this title. */
  intervalDays?: number;
}

export function useCareRecordQuery(recordId: string): UseQueryResult<CareRecord | null> {
  return useDatabaseQuery(['careRecords', 'record', recordId], (connection) =>
    findCareRecord(connection, recordId),
  );
}

/** The titles of the pet's own reminders, then those recently used for its species. */
export function useUsedCareTitlesQuery(
  { id, species }: PetSummary,
  type: CareType,
): UseQueryResult<CareTitleSuggestion[]> {
  return useDatabaseQuery(['careRecords', 'titles', id, species, type], async (connection) => [
    ...(await listActiveRemindersOfType(connection, id, type)),
    ...(await listRecentCareTitles(connection, type, species)).map((title) => ({ title })),
  ]);
}

export function useLastLotNumberQuery(
  type: CareType,
  title: string,
): UseQueryResult<string | null> {
  return useDatabaseQuery(['careRecords', 'lastLot', type, title], (connection) =>
    findLastLotNumber(connection, type, title),
  );
}

export function useRecordCare(): Mutation<CareInput, CareResult> {
  return useWrite(recordCare);
}

export function useDeleteCareRecord(): Mutation<string> {
  return useWrite(deleteCareRecord);
}
