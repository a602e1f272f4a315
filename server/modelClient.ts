import OpenAI from 'openai';
import type { SuggestionRequest, Suggestions } from '@/domain/suggestions';
import type { ServerConfig } from './config';
import { HttpError } from './httpError';
import { parseModelReply } from './modelReply';
import { buildChatRequest } from './prompt';

type FetchSuggestions = (request: SuggestionRequest, signal: AbortSignal) => Promise<Suggestions>;

export function createModelClient(config: ServerConfig): FetchSuggestions {
  // The nulls and `logLevel` keep the client from reading its own environment variables.
  const client = new OpenAI({
    baseURL: config.MODEL_BASE_URL,
    apiKey: config.MODEL_API_KEY,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });

  return async (request, signal) => {
    // The client's own timeout stops at the response headers. This one also covers the body.
    const timeoutSignal = AbortSignal.timeout(config.MODEL_TIMEOUT_MS);
    const completion = await client.chat.completions
      .create(buildChatRequest(config, request), {
        signal: AbortSignal.any([signal, timeoutSignal]),
      })
      .catch((error: unknown) => {
        if (timeoutSignal.aborted) throw new HttpError(504, 'model_timeout');
        // The model's error text can echo the key or the symptoms, so only its status is kept.
        const status = error instanceof OpenAI.APIError ? error.status : undefined;
        throw new HttpError(502, status ? `model_status_${status}` : 'model_unreachable');
      });
    return parseModelReply(completion);
  };
}
