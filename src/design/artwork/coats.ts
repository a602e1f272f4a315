import type { Species } from '@/domain/entities';

export interface Coat {
  base: string;
  markings: string;
}

export const SPECIES_BACKGROUNDS: Record<Species, string> = {
  dog: '#FFEFD6',
  cat: '#EEE9FF',
  other: '#E1EFFC',
};

const COATS: Record<'dog' | 'cat', [Coat, ...Coat[]]> = {
  dog: [
    { base: '#EFA95B', markings: '#9A5521' },
    { base: '#9C6B4A', markings: '#5A3825' },
    { base: '#F3D9B1', markings: '#D2A468' },
    { base: '#D9824B', markings: '#7E3F1E' },
    { base: '#9AA7AE', markings: '#4C5A62' },
  ],
  cat: [
    { base: '#9484D1', markings: '#6B5AAE' },
    { base: '#F0A35E', markings: '#C9752B' },
  ],
};

/** The same `seed` always selects the same coat. An empty one selects the first. */
export function selectCoat(species: 'dog' | 'cat', seed: string): Coat {
  const coats = COATS[species];
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return coats[checksum % coats.length] ?? coats[0];
}
