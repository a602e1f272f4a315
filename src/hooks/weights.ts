import {
  deleteWeightMeasurement,
  listWeightMeasurements,
  upsertWeightMeasurement,
} from '@/database/weightMeasurements';
import type { WeightMeasurement } from '@/domain/entities';
import { usePagedQuery, type PagedRows } from './usePagedQuery';
import { useWrite, type Mutation } from './useWrite';

/** `id` is absent for a new measurement. */
type WeightInput = Omit<WeightMeasurement, 'id' | 'appointmentId'> & Partial<WeightMeasurement>;

export function useWeightListQuery(petId: string): PagedRows<WeightMeasurement> {
  return usePagedQuery(['weights', petId], (connection, page) =>
    listWeightMeasurements(connection, petId, page),
  );
}

export function useSaveWeight(): Mutation<WeightInput> {
  return useWrite(({ connection, createId }, input) =>
    upsertWeightMeasurement(connection, { id: createId(), appointmentId: null, ...input }),
  );
}

export function useDeleteWeight(): Mutation<string> {
  return useWrite(({ connection }, measurementId) =>
    deleteWeightMeasurement(connection, measurementId),
  );
}
