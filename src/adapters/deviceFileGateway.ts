import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileGateway } from '@/dependencies/fileGateway';

const SHARED_DIRECTORY_NAME = 'Shared';
/** The others are where the Expo modules of the same name write. */
const CACHE_DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
];

export const deviceFileGateway: FileGateway = {
  async pickFile() {
    // Providers disagree on the MIME types of CSV and zip files, so callers validate the content.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  async deleteCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
