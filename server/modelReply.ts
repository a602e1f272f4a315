import { z } from 'zod/v3';
import { MAX_NAME_LENGTH } from '@/config/inputLimits';
import { MAX_SUGGESTION_COUNT, type Suggestions } from '@/domain/suggestions';
import { HttpError } from './httpError';

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z
        .string()
        .nullish()
        .refine((reason) => reason !== 'length' && reason !== 'content_filter'),
      message: z.object({ content: z.string(), refusal: z.literal('').nullish() }),
    }),
  ),
});

function truncateItem(item: string): string {
  return item.length > MAX_NAME_LENGTH ? `${item.slice(0, MAX_NAME_LENGTH - 1)}…` : item;
}

const boundedListSchema = z
  .array(z.string().trim())
  .transform((items) =>
    [...new Set(items.filter(Boolean).map(truncateItem))].slice(0, MAX_SUGGESTION_COUNT),
  );

const contentSchema = z.object({ differentials: boundedListSchema, tests: boundedListSchema });

export function parseModelReply(completion: unknown): Suggestions {
  try {
    const content = completionSchema.parse(completion).choices[0]?.message.content ?? '';
    // Some models wrap the object in a code fence or a sentence.
    return contentSchema.parse(
      JSON.parse(content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1)),
    );
  } catch {
    throw new HttpError(502, 'unusable_model_reply');
  }
}
