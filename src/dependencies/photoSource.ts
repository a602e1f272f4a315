export type PhotoOrigin = 'camera' | 'library';

type PhotoResult =
  { status: 'picked'; jpegBase64: string } | { status: 'cancelled' } | { status: 'denied' };

export const PHOTO_SIZE_PX = 256;

export interface PhotoSource {
  /** The photo is cropped square and resized to `PHOTO_SIZE_PX`. */
  pickPhoto(origin: PhotoOrigin): Promise<PhotoResult>;
}
