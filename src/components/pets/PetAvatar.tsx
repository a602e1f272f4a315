import type { ReactElement } from 'react';
import { SpeciesFace } from '@/design/artwork/SpeciesFace';
import type { PetSummary } from '@/domain/entities';
import { StoredPhoto } from './StoredPhoto';

interface PetAvatarProps {
  pet: PetSummary;
  size: number;
}

export function PetAvatar({ pet, size }: PetAvatarProps): ReactElement {
  if (pet.hasPhoto) return <StoredPhoto petId={pet.id} size={size} />;
  return <SpeciesFace species={pet.species} coatSeed={pet.id} size={size} />;
}
