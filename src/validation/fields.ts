import { z } from 'zod/v3';
import {
  INTERVAL_DAYS_RANGE,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PRICE_MINOR_UNITS,
  MIN_DATE,
} from '@/config/inputLimits';
import type { LocalDate } from '@/domain/dates';
import { SERVICES } from '@/domain/entities';
import { parseDecimal, parsePrice, toValidWeight } from '@/domain/numbers';
import { t } from '@/i18n';

export type FormSchema<Output, Values> = z.ZodType<Output, z.ZodTypeDef, Values>;

/** Validates the text of an input and converts it to the value that is stored. */
type TextSchema<Output> = FormSchema<Output, string>;

export function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, t('validation.tooLong', { maxLength }));
}

/** An empty input gives null. `parse` returns null for text that gets `message`. */
export function buildOptionalSchema<Output>(
  parse: (text: string) => Output | null,
  message: string,
): TextSchema<Output | null> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return null;
      const value = parse(text);
      if (value === null) context.addIssue({ code: 'custom', message });
      return value;
    });
}

export function buildNameSchema(requiredMessage: string): TextSchema<string> {
  return buildTextSchema(MAX_NAME_LENGTH).min(1, requiredMessage);
}

export function buildIntegerSchema({ min, max }: { min: number; max: number }): TextSchema<number> {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, t('validation.integer', { min, max }))
    .transform(Number)
    .refine((value) => value >= min && value <= max, t('validation.range', { min, max }));
}

export const optionalNameSchema = buildTextSchema(MAX_NAME_LENGTH).transform(
  (text) => text || null,
);
export const notesSchema = buildTextSchema(MAX_NOTES_LENGTH).transform((text) => text || null);
export const intervalDaysSchema = buildIntegerSchema(INTERVAL_DAYS_RANGE);
export const petIdSchema = z.string().min(1, t('validation.pet'));
export const servicesSchema = z.array(z.enum(SERVICES)).min(1, t('validation.services'));

export const dateSchema = z
  .string()
  .date(t('validation.date'))
  .refine((date) => date >= MIN_DATE, t('validation.dateTooEarly'));

export function buildPastDateSchema(today: LocalDate): TextSchema<LocalDate> {
  return dateSchema.refine((date) => date <= today, t('validation.futureDate'));
}

export const optionalWeightSchema = buildOptionalSchema(
  (text) => toValidWeight(parseDecimal(text)),
  t('validation.weight'),
);

export const optionalPriceSchema = buildOptionalSchema(parsePrice, t('validation.price')).refine(
  (minorUnits) => minorUnits === null || minorUnits <= MAX_PRICE_MINOR_UNITS,
  t('validation.priceTooHigh'),
);
