import { z } from 'zod/v3';
import type { LocalDate } from '@/domain/dates';
import type { WeightMeasurement } from '@/domain/entities';
import { t } from '@/i18n';
import { buildPastDateSchema, optionalWeightSchema, type FormSchema } from './fields';

type WeightFieldName = 'weightKg' | 'measuredOn';

export function buildWeightSchema(
  today: LocalDate,
): FormSchema<Pick<WeightMeasurement, WeightFieldName>, Record<WeightFieldName, string>> {
  return z.object({
    weightKg: optionalWeightSchema.pipe(z.number({ message: t('validation.weight') })),
    measuredOn: buildPastDateSchema(today),
  });
}
