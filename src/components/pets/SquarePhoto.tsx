import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { AVATAR_RADIUS_RATIO } from '@/design/artwork/SpeciesFace';
import { colorTokens } from '@/design/tokens';

interface SquarePhotoProps {
  jpegBase64: string | null | undefined;
  size: number;
  recyclingKey?: string;
}

export function SquarePhoto({ jpegBase64, size, recyclingKey }: SquarePhotoProps): ReactElement {
  const style = {
    width: size,
    height: size,
    borderRadius: size * AVATAR_RADIUS_RATIO,
    backgroundColor: colorTokens.neutralSoft,
  };
  // A disk cache would keep the photo after its pet is deleted.
  return (
    <Image
      source={jpegBase64 ? `data:image/jpeg;base64,${jpegBase64}` : null}
      cachePolicy="memory"
      recyclingKey={recyclingKey}
      accessibilityLabel=""
      style={style}
    />
  );
}
