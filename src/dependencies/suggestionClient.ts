import type { SuggestionRequest, Suggestions } from '@/domain/suggestions';

export interface SuggestionClient {
  /** False when the build has no usable server address. */
  isConfigured(): boolean;
  /** Rejects on a refusal, on a malformed reply, and when `signal` aborts. */
  fetchSuggestions(request: SuggestionRequest, signal: AbortSignal): Promise<Suggestions>;
}
