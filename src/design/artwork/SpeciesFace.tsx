import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { Species } from '@/domain/entities';
import { CatFace } from './CatFace';
import { selectCoat, SPECIES_BACKGROUNDS } from './coats';
import { DogFace } from './DogFace';
import { PawPrint } from './PawPrint';

interface SpeciesFaceProps {
  species: Species;
  size: number;
  coatSeed?: string;
  hasBackground?: boolean;
}

export const AVATAR_RADIUS_RATIO = 0.28;

export function SpeciesFace({
  species,
  size,
  coatSeed = '',
  hasBackground = true,
}: SpeciesFaceProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      {hasBackground && (
        <Rect
          width={96}
          height={96}
          rx={96 * AVATAR_RADIUS_RATIO}
          fill={SPECIES_BACKGROUNDS[species]}
        />
      )}
      {species === 'dog' && <DogFace coat={selectCoat(species, coatSeed)} />}
      {species === 'cat' && <CatFace coat={selectCoat(species, coatSeed)} />}
      {species === 'other' && <PawPrint />}
    </Svg>
  );
}
