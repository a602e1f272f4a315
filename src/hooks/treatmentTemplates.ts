import type { UseQueryResult } from '@tanstack/react-query';
import {
  deleteTreatmentTemplate,
  findTreatmentTemplate,
  listTreatmentTemplates,
  upsertTreatmentTemplate,
} from '@/database/treatmentTemplates';
import type { TreatmentTemplate } from '@/domain/entities';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useWrite, type Mutation } from './useWrite';

/** `id` is absent for a new template. */
type TemplateInput = Omit<TreatmentTemplate, 'id'> & { id?: string };

export function useTreatmentTemplateListQuery(): UseQueryResult<TreatmentTemplate[]> {
  return useDatabaseQuery(['treatmentTemplates', 'list'], listTreatmentTemplates);
}

export function useTreatmentTemplateQuery(
  templateId: string,
): UseQueryResult<TreatmentTemplate | null> {
  return useDatabaseQuery(['treatmentTemplates', 'record', templateId], (connection) =>
    findTreatmentTemplate(connection, templateId),
  );
}

export function useSaveTreatmentTemplate(): Mutation<TemplateInput> {
  return useWrite(({ connection, createId }, input) =>
    upsertTreatmentTemplate(connection, { ...input, id: input.id ?? createId() }),
  );
}

export function useDeleteTreatmentTemplate(): Mutation<string> {
  return useWrite(({ connection }, templateId) => deleteTreatmentTemplate(connection, templateId));
}
