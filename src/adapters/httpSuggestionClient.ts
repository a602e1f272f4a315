import type { SuggestionClient } from '@/dependencies/suggestionClient';
import { suggestionRequestSchema, suggestionsSchema } from '@/domain/suggestions';

/** Plain HTTP is accepted only for a development server on this device or its local network. */
const ACCEPTED_URL =
  /^(https:\/\/|http:\/\/(localhost|(127\.\d+|10\.\d+|192\.168)\.\d+\.\d+)(:\d+)?(\/|$))/;

export function createHttpSuggestionClient(apiUrl = ''): SuggestionClient {
  return {
    isConfigured: () => ACCEPTED_URL.test(apiUrl),
    async fetchSuggestions(request, signal) {
      const response = await fetch(`${apiUrl.replace(/\/+$/, '')}/ai/suggest`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(suggestionRequestSchema.parse(request)),
        signal,
      });
      if (!response.ok) throw new Error(`POST /ai/suggest returned status ${response.status}`);
      return suggestionsSchema.parse(await response.json());
    },
  };
}
