import { z } from 'zod/v3';
import { MIN_DATE } from '@/config/inputLimits';
import { AGE_UNITS, calculateAge, estimateBirthDate } from '@/domain/ages';
import type { LocalDate } from '@/domain/dates';
import { SEXES, SPECIES, type Pet } from '@/domain/entities';
import { parseDecimal } from '@/domain/numbers';
import { t } from '@/i18n';
import type { PetInput } from '@/services/pets';
import {
  buildNameSchema,
  buildPastDateSchema,
  notesSchema,
  optionalNameSchema,
  optionalWeightSchema,
  type FormSchema,
} from './fields';

type Birth = Pick<Pet, 'birthDate' | 'isBirthDateEstimated'>;

const birthValuesSchema = z.object({
  isEstimated: z.boolean(),
  /** While `isEstimated`, the stored estimate that `ageCount` was computed from. */
  date: z.string(),
  ageCount: z.string().trim(),
  ageUnit: z.enum(AGE_UNITS),
});

const petFieldsSchema = z.object({
  name: buildNameSchema(t('validation.name')),
  ownerId: z.string().min(1, t('validation.owner')),
  species: z.enum(SPECIES),
  breed: optionalNameSchema,
  sex: z.enum(SEXES),
  weightKg: optionalWeightSchema,
  warningNote: optionalNameSchema,
  microchip: optionalNameSchema,
  notes: notesSchema,
  photo: z.string().nullish(),
});

type BirthValues = z.input<typeof birthValuesSchema>;
export type PetValues = z.input<typeof petFieldsSchema> & { birth: BirthValues };

const MAX_AGE_COUNT = 999;

/** Returns null for an age that is not a number or reaches back before `MIN_DATE`. */
function resolveEstimatedBirthDate(
  { date, ageCount, ageUnit }: BirthValues,
  today: LocalDate,
): LocalDate | null {
  const count = parseDecimal(ageCount);
  if (count === null || count > MAX_AGE_COUNT) return null;
  // Estimating again from an unchanged age would make the pet younger on every edit.
  const storedAge = date ? calculateAge(date, today) : null;
  if (storedAge?.count === count && storedAge.unit === ageUnit) return date;
  const birthDate = estimateBirthDate({ count, unit: ageUnit }, today);
  return birthDate >= MIN_DATE ? birthDate : null;
}

function buildBirthSchema(today: LocalDate): FormSchema<Birth, BirthValues> {
  return birthValuesSchema.transform((values, context): Birth => {
    const { isEstimated, date, ageCount } = values;
    if ((isEstimated ? ageCount : date) === '')
      return { birthDate: null, isBirthDateEstimated: false };

    if (isEstimated) {
      const birthDate = resolveEstimatedBirthDate(values, today);
      const message = t('validation.age', { maxYears: calculateAge(MIN_DATE, today).count });
      if (!birthDate) context.addIssue({ code: 'custom', path: ['ageCount'], message });
      return { birthDate, isBirthDateEstimated: true };
    }
    const message = buildPastDateSchema(today).safeParse(date).error?.issues[0]?.message;
    if (message) context.addIssue({ code: 'custom', path: ['date'], message });
    return { birthDate: date, isBirthDateEstimated: false };
  });
}

export function buildPetSchema(today: LocalDate): FormSchema<PetInput, PetValues> {
  return petFieldsSchema
    .extend({ birth: buildBirthSchema(today) })
    .transform(({ birth, ...fields }) => ({ ...fields, ...birth }));
}
