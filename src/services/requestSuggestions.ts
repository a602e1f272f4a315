import type { ServiceDependencies } from '@/dependencies/appDependencies';
import { removeOwnerData } from '@/domain/redaction';
import type { SuggestionRequest, Suggestions } from '@/domain/suggestions';

export type SuggestionOutcome =
  | { status: 'success'; suggestions: Suggestions }
  | { status: 'notConfigured' | 'offline' | 'failed' };

const TIMEOUT_MS = 20_000;

type SuggestionDependencies = Pick<ServiceDependencies, 'suggestionClient' | 'networkMonitor'>;

/** Null when a request is worth sending, which it also is when the network state is unknown. */
export async function findUnavailability({
  suggestionClient,
  networkMonitor,
}: SuggestionDependencies): Promise<SuggestionOutcome | null> {
  if (!suggestionClient.isConfigured()) return { status: 'notConfigured' };
  return (await networkMonitor.isOnline().catch(() => true)) ? null : { status: 'offline' };
}

/** Never rejects. Aborting `controller` cancels the request, as does the timeout. */
export async function requestSuggestions(
  dependencies: SuggestionDependencies,
  request: SuggestionRequest,
  ownerName: string,
  controller: AbortController,
): Promise<SuggestionOutcome> {
  const unavailability = await findUnavailability(dependencies);
  if (unavailability) return unavailability;

  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const breed = request.breed && removeOwnerData(request.breed, ownerName);
    const symptoms = removeOwnerData(request.symptoms, ownerName);
    return {
      status: 'success',
      suggestions: await dependencies.suggestionClient.fetchSuggestions(
        { ...request, breed, symptoms },
        controller.signal,
      ),
    };
  } catch {
    return { status: 'failed' };
  } finally {
    clearTimeout(timer);
  }
}
