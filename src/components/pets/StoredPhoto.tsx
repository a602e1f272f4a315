import type { ReactElement } from 'react';
import { usePetPhotoQuery } from '@/hooks/pets';
import { SquarePhoto } from './SquarePhoto';

interface StoredPhotoProps {
  petId: string;
  size: number;
}

/** Queries the photo when it mounts, so that a list loads only those of its visible rows. */
export function StoredPhoto({ petId, size }: StoredPhotoProps): ReactElement {
  const { data: jpegBase64 } = usePetPhotoQuery(petId);
  return <SquarePhoto jpegBase64={jpegBase64} size={size} recyclingKey={petId} />;
}
