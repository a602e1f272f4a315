import Fuse from 'fuse.js';
import { CAT_BREEDS } from './breedNames/cats';
import { DOG_BREEDS } from './breedNames/dogs';
import { foldText } from './text';

export interface Breed {
  species: 'dog' | 'cat';
  name: string;
  /** Regional and colloquial names. */
  aliases: string[];
}

interface BreedIndex {
  breeds: Breed[];
  foldedNames: Set<string>;
  fuse: Fuse<{ breed: Breed; foldedName: string }>;
}

const BREED_LISTS = { dog: DOG_BREEDS, cat: CAT_BREEDS };
const breedIndexes: Partial<Record<Breed['species'], BreedIndex>> = {};

function buildBreedIndex(species: Breed['species']): BreedIndex {
  const breeds = BREED_LISTS[species]
    .trim()
    .split('\n')
    .map((line): Breed => {
      const [name = '', ...aliases] = line.split('|');
      return { species, name, aliases };
    });
  const entries = breeds.flatMap((breed) =>
    [breed.name, ...breed.aliases].map((name) => ({ breed, foldedName: foldText(name) })),
  );
  return {
    breeds,
    foldedNames: new Set(entries.map(({ foldedName }) => foldedName)),
    fuse: new Fuse(entries, {
      keys: ['foldedName'],
      threshold: 0.34,
      distance: 300,
      ignoreFieldNorm: true,
    }),
  };
}

function getBreedIndex(species: Breed['species']): BreedIndex {
  return (breedIndexes[species] ??= buildBreedIndex(species));
}

/** True for a listed cat breed whose name no dog breed shares. */
export function isCatBreed(name: string): boolean {
  const foldedName = foldText(name);
  return (
    getBreedIndex('cat').foldedNames.has(foldedName) &&
    !getBreedIndex('dog').foldedNames.has(foldedName)
  );
}

/** Best match first. An empty `query` lists every breed, starting with "Mestizo". */
export function searchBreeds(species: Breed['species'], query: string): Breed[] {
  const { breeds, fuse } = getBreedIndex(species);
  const foldedQuery = foldText(query);
  if (!foldedQuery) return breeds;
  return [...new Set(fuse.search(foldedQuery).map(({ item }) => item.breed))];
}
