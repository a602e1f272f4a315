import { z } from 'zod/v3';
import { MAX_SYMPTOMS_LENGTH } from '@/config/inputLimits';
import { SPECIES } from '@/domain/entities';
import { parseDecimal } from '@/domain/numbers';
import { MAX_AGE_YEARS } from '@/domain/suggestions';
import { t } from '@/i18n';
import {
  buildOptionalSchema,
  buildTextSchema,
  optionalNameSchema,
  optionalWeightSchema,
} from './fields';

export const assistantSchema = z.object({
  species: z.enum(SPECIES),
  breed: optionalNameSchema,
  ageYears: buildOptionalSchema(
    (text) => {
      const ageYears = parseDecimal(text);
      return ageYears !== null && ageYears <= MAX_AGE_YEARS ? ageYears : null;
    },
    t('validation.age', { maxYears: MAX_AGE_YEARS }),
  ),
  weightKg: optionalWeightSchema,
  symptoms: buildTextSchema(MAX_SYMPTOMS_LENGTH).min(1, t('validation.symptoms')),
});

export type AssistantValues = z.input<typeof assistantSchema>;
