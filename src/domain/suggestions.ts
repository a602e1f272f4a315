import { z } from 'zod/v3';
import { MAX_NAME_LENGTH, MAX_SYMPTOMS_LENGTH, WEIGHT_KG_RANGE } from '@/config/inputLimits';
import { SPECIES } from './entities';

// The contract of POST /ai/suggest, shared by the app and the server.

export const MAX_SUGGESTION_COUNT = 8;
export const MAX_AGE_YEARS = 100;

export const suggestionRequestSchema = z
  .object({
    species: z.enum(SPECIES),
    breed: z.string().max(MAX_NAME_LENGTH).nullable(),
    ageYears: z.number().min(0).max(MAX_AGE_YEARS).nullable(),
    weightKg: z.number().min(WEIGHT_KG_RANGE.min).max(WEIGHT_KG_RANGE.max).nullable(),
    symptoms: z.string().trim().min(1).max(MAX_SYMPTOMS_LENGTH),
  })
  .strict();

/** An item fits the diagnosis field, which it can be copied to. */
const suggestionListSchema = z
  .array(z.string().min(1).max(MAX_NAME_LENGTH))
  .max(MAX_SUGGESTION_COUNT);

export const suggestionsSchema = z.object({
  differentials: suggestionListSchema,
  tests: suggestionListSchema,
});

export type SuggestionRequest = z.output<typeof suggestionRequestSchema>;
export type Suggestions = z.output<typeof suggestionsSchema>;
