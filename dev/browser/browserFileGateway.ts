import { getDocumentAsync } from 'expo-document-picker';
import type { FileGateway } from '@/dependencies/fileGateway';

/** Uses the browser's file dialog, and downloads what a phone would share. */
export function createBrowserFileGateway(recordingGateway: FileGateway): FileGateway {
  return {
    ...recordingGateway,
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file
        ? {
            name: file.name,
            byteCount: file.size,
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          }
        : null;
    },
    async shareFile(file) {
      await recordingGateway.shareFile(file);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([file.bytes.slice()]));
      // The fake PDF renderer returns HTML.
      link.download = file.name.replace(/\.pdf$/, '.pdf.html');
      link.click();
    },
  };
}
