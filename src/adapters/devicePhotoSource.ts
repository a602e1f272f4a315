import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { PHOTO_SIZE_PX, type PhotoSource } from '@/dependencies/photoSource';

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
};
const JPEG_QUALITY = 0.7;

/** Crops again because the system editor does not guarantee a square result. */
async function encodeSquareJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const side = Math.min(width, height);
  const image = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX })
    .renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (!base64) throw new Error('saveAsync returned no base64 data');
  return base64;
}

export const devicePhotoSource: PhotoSource = {
  async pickPhoto(origin) {
    if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted)
      return { status: 'denied' };
    const launchPicker = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', jpegBase64: await encodeSquareJpeg(asset) };
  },
};
