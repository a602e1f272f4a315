import { z } from 'zod/v3';
import type { LocalDate } from '@/domain/dates';
import { CARE_TYPES, type CareType } from '@/domain/entities';
import { t } from '@/i18n';
import type { CareInput } from '@/services/careRecords';
import {
  buildNameSchema,
  buildPastDateSchema,
  intervalDaysSchema,
  optionalNameSchema,
  petIdSchema,
  type FormSchema,
} from './fields';

type CareValues = Record<
  'petId' | 'title' | 'performedOn' | 'lotNumber' | 'intervalDays',
  string
> & { type: CareType };

export function buildCareSchema(today: LocalDate): FormSchema<CareInput, CareValues> {
  return z.object({
    petId: petIdSchema,
    type: z.enum(CARE_TYPES),
    title: buildNameSchema(t('validation.careTitle')),
    performedOn: buildPastDateSchema(today),
    lotNumber: optionalNameSchema,
    intervalDays: intervalDaysSchema,
  });
}
