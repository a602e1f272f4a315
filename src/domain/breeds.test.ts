import searchCases from '@/__tests__/cases/breed-search-cases.json';
import { searchBreeds } from './breeds';

it.each(searchCases)(
  'finds a $species breed for "$query" in the first three',
  ({ species, query, expectedPattern }) => {
    const names = searchBreeds(species, query)
      .slice(0, 3)
      .map(({ name }) => name);

    expect(names).toContainEqual(expect.stringMatching(new RegExp(expectedPattern, 'i')));
  },
);

it.each([
  ['dog', 200],
  ['cat', 45],
])('lists enough %s breeds', (species, minimumCount) => {
  expect(searchBreeds(species, '').length).toBeGreaterThanOrEqual(minimumCount);
});

it.each(['dog', 'cat'])('lists Mestizo first for a %s', (species) => {
  expect(searchBreeds(species, '')[0].name).toBe('Mestizo');
});
