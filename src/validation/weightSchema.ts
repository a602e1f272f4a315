import * as z from 'zod';
import type { LocalDate } from '@/domain/dates';
import type { WeightMeasurement } from '@/domain/entities';
import { t } from '@/i18n';
import { buildPastDateSchema, optionalWeightSchema } from './fields';

type WeightFieldName = 'weightKg' | 'measuredOn';

export function buildWeightSchema(
  today: LocalDate,
): z.ZodType<Pick<WeightMeasurement, WeightFieldName>, Record<WeightFieldName, string>> {
  return z.object({
    weightKg: optionalWeightSchema.pipe(z.number(t('validation.weight'))),
    measuredOn: buildPastDateSchema(today),
  });
}
