import JSZip from 'jszip';
import { ignoreProgress } from '@/domain/progress';
import { createBackupFile } from '@/services/backup/exportBackup';
import { previewImport } from '@/services/spreadsheets/importClients';
import { openSheet, readSpreadsheet } from '@/services/spreadsheets/readSpreadsheet';
import { buildPickedFile } from '@dev/fakes/pickedFile';
import { importClientList, restoreFile } from '@dev/fixtures/files';

export async function exportBackupBytes(app) {
  return (await createBackupFile(app, ignoreProgress)).bytes;
}

export function restoreBackupBytes(app, bytes) {
  return restoreFile(app, buildPickedFile(bytes));
}

/** Rewrites one JSON entry of a backup, as someone editing the file would. */
export async function editBackupEntry(bytes, entryName, editContent) {
  const zip = await JSZip.loadAsync(bytes);
  const content = JSON.parse(await zip.file(entryName).async('string'));
  return zip
    .file(entryName, JSON.stringify(editContent(content)))
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

export async function previewFile(app, content) {
  const [sheet] = await readSpreadsheet(buildPickedFile(new Uint8Array(Buffer.from(content))));
  return previewImport(app, openSheet(sheet), ignoreProgress);
}

export function importFile(app, content) {
  return importClientList(app, buildPickedFile(new Uint8Array(Buffer.from(content))));
}
