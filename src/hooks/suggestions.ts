import { useCallback, useEffect, useRef, useState } from 'react';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { SuggestionRequest } from '@/domain/suggestions';
import {
  findUnavailability,
  requestSuggestions,
  type SuggestionOutcome,
} from '@/services/requestSuggestions';

export type SuggestionState = SuggestionOutcome | { status: 'idle' | 'loading' };

interface SuggestionSession {
  state: SuggestionState;
  request: (request: SuggestionRequest) => Promise<void>;
  /** Cancels a request in progress, and forgets the last outcome. */
  reset: () => void;
}

/** While `isActive`, reports a missing network or server before the user types anything. */
export function useSuggestionSession(ownerName: string, isActive: boolean): SuggestionSession {
  const dependencies = useDependencies();
  const [state, setState] = useState<SuggestionState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  const reset = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  }, []);

  useEffect(() => {
    if (!isActive) return;
    void findUnavailability(dependencies).then((outcome) => outcome && setState(outcome));
    return reset;
  }, [dependencies, isActive, reset]);

  async function request(suggestionRequest: SuggestionRequest): Promise<void> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'loading' });
    const outcome = await requestSuggestions(
      dependencies,
      suggestionRequest,
      ownerName,
      controller,
    );
    if (controllerRef.current === controller) setState(outcome);
  }

  return { state, request, reset };
}
