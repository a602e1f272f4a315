import { createHttpSuggestionClient } from './httpSuggestionClient';

it.each([
  [undefined, false],
  ['https://api.example', true],
  ['http://api.example', false],
  ['http://localhost:3000', true],
  ['http://localhost.example', false],
])('with the address %s, isConfigured is %s', (apiUrl, expected) => {
  expect(createHttpSuggestionClient(apiUrl).isConfigured()).toBe(expected);
});

it('rejects a malformed reply', async () => {
  globalThis.fetch = async () => ({ ok: true, json: async () => ({ differentials: 'Otitis' }) });
  const request = { species: 'dog', breed: null, ageYears: null, weightKg: null, symptoms: 'Tose' };

  await expect(
    createHttpSuggestionClient('http://localhost').fetchSuggestions(request),
  ).rejects.toThrow('differentials');
});
