import type { SuggestionClient } from '@/dependencies/suggestionClient';
import type { Suggestions } from '@/domain/suggestions';
import type { FakeDevice } from './fakeDevice';
import { waitForDelay } from './waitForDelay';

const SUGGESTIONS: Suggestions = {
  differentials: ['Otitis por ácaros', 'Otitis externa bacteriana', 'Pólipo inflamatorio'],
  tests: ['Otoscopia', 'Citología ótica', 'Cultivo'],
};

export function createFakeSuggestionClient(device: FakeDevice): SuggestionClient {
  return {
    isConfigured: () => device.getState().ai !== 'unconfigured',
    async fetchSuggestions(request, signal) {
      const { ai, suggestionRequests } = device.getState();
      device.setState({ suggestionRequests: [...suggestionRequests, request] });
      if (ai === 'error') throw new Error('ai switch is set to error');
      if (ai === 'delay') await waitForDelay(5000, signal);
      if (ai === 'timeout') await waitForDelay(60_000, signal);
      return ai === 'empty' ? { differentials: [], tests: [] } : SUGGESTIONS;
    },
  };
}
