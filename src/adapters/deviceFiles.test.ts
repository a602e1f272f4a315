import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFileGateway } from './deviceFileGateway';
import { devicePdfRenderer } from './devicePdfRenderer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SHARED_FILE = {
  name: 'copia.zip',
  mimeType: 'application/zip',
  bytes: new Uint8Array([1, 2, 3]),
};

function createCachedFile() {
  const file = new File(Paths.cache, 'temporary');
  file.write(SHARED_FILE.bytes);
  return file;
}

describe('deviceFileGateway', () => {
  it('returns null when the user cancels the picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFileGateway.pickFile()).toBeNull();
  });

  it('reads the picked file', async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ name: 'copia.zip', uri: createCachedFile().uri }],
    });

    const file = await deviceFileGateway.pickFile();

    expect([file.byteCount, [...(await file.readBytes())]]).toEqual([3, [1, 2, 3]]);
  });

  it('overwrites the file of an earlier share with the same name', async () => {
    await deviceFileGateway.shareFile(SHARED_FILE);

    await deviceFileGateway.shareFile({ ...SHARED_FILE, bytes: new Uint8Array([9]) });

    expect([...(await new File(shareAsync.mock.lastCall[0]).bytes())]).toEqual([9]);
  });

  it('deletes the copy of a shared file', async () => {
    await deviceFileGateway.shareFile(SHARED_FILE);

    await deviceFileGateway.deleteCachedFiles();

    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });
});

describe('devicePdfRenderer', () => {
  async function getPrintOptions() {
    printToFileAsync.mockResolvedValue({ uri: createCachedFile().uri });
    await devicePdfRenderer.renderPdf('<html><head></head></html>', 'a4');
    return printToFileAsync.mock.lastCall[0];
  }

  it('passes the paper size in points', async () => {
    expect(await getPrintOptions()).toMatchObject({ width: 595, height: 842 });
  });

  it('sets the margins as an option on iOS, and in CSS on Android', async () => {
    const { margins, html } = await getPrintOptions();

    expect([margins !== undefined, html.includes('@page')]).toEqual([
      Platform.OS === 'ios',
      Platform.OS === 'android',
    ]);
  });
});
