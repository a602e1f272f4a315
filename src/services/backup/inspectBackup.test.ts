import JSZip from 'jszip';
import { editBackupEntry, exportBackupBytes, restoreBackupBytes } from '@/__tests__/support/files';
import { createAppWithPet } from '@/__tests__/support/fixtures';
import { createTestApp } from '@/__tests__/support/testApp';
import { getColumnNames } from '@/database/backupTables';
import { pets } from '@/database/schema';
import { ignoreProgress } from '@/domain/progress';
import { buildPickedFile } from '@dev/fakes/pickedFile';
import { inspectBackupFile } from './restoreBackup';

const OVERSIZE_BYTE_COUNT = 257 * 1024 * 1024;

function createZip(name, content) {
  return new JSZip()
    .file(name, content)
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

function declareFirstEntrySize(bytes, byteCount) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(byteCount, buffer.indexOf('PK\x01\x02') + 24);
  return new Uint8Array(buffer);
}

function replaceBytes(bytes, text, replacement) {
  return new Uint8Array(
    Buffer.from(Buffer.from(bytes).toString('latin1').replace(text, replacement), 'latin1'),
  );
}

function editPetColumn(bytes, columnName, value) {
  return editBackupEntry(bytes, 'pets/0.json', (rows) =>
    rows.map((row) => row.with(getColumnNames(pets).indexOf(columnName), value)),
  );
}

it.each([
  ['a text file', 'notZip', () => new TextEncoder().encode('hola')],
  ['a zip without a manifest', 'foreignZip', () => createZip('foto.jpg', 'JFIF')],
  [
    'a zip with the manifest of another app',
    'foreignZip',
    () => createZip('manifest.json', '{"name":"other"}'),
  ],
  ['a truncated file', 'corruptBackup', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['a changed byte', 'corruptBackup', (bytes) => replaceBytes(bytes, 'Toby', 'Tody')],
  [
    'an entry larger than it declares',
    'corruptBackup',
    async () => declareFirstEntrySize(await createZip('manifest.json', ' '.repeat(2_000_000)), 100),
  ],
  ['a missing row', 'corruptBackup', (bytes) => editBackupEntry(bytes, 'pets/0.json', () => [])],
  [
    'a newer format',
    'newerBackup',
    (bytes) => editBackupEntry(bytes, 'manifest.json', () => ({ app: 'trufa', formatVersion: 2 })),
  ],
  ['an unknown species', 'invalidRow', (bytes) => editPetColumn(bytes, 'species', 'dragon')],
  [
    'a date that does not exist',
    'invalidRow',
    (bytes) => editPetColumn(bytes, 'birth_date', '2027-02-30'),
  ],
  ['a null name', 'invalidRow', (bytes) => editPetColumn(bytes, 'name', null)],
  [
    'a duplicate id',
    'invalidRow',
    (bytes) => editBackupEntry(bytes, 'pets/0.json', (rows) => [...rows, ...rows]),
  ],
  [
    'a pet without its owner',
    'danglingReference',
    (bytes) => editPetColumn(bytes, 'owner_id', 'missing'),
  ],
  [
    'more than 256 MB unpacked',
    'backupTooLarge',
    (bytes) => declareFirstEntrySize(bytes, OVERSIZE_BYTE_COUNT),
  ],
])('refuses %s as %s', async (_description, reason, damageBackup) => {
  const { app } = await createAppWithPet();
  const bytes = await damageBackup(await exportBackupBytes(app));

  await expect(
    inspectBackupFile(app, buildPickedFile(bytes), ignoreProgress),
  ).rejects.toMatchObject({ reason });
});

it('refuses more than 256 MB packed without reading the file', async () => {
  const file = { name: 'copia.zip', byteCount: OVERSIZE_BYTE_COUNT, readBytes: jest.fn() };

  await expect(
    inspectBackupFile(await createTestApp(), file, ignoreProgress),
  ).rejects.toMatchObject({ reason: 'backupTooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('ignores the limits of the forms and of the Free plan', async () => {
  const app = await createTestApp({ scenario: 'demo', plan: 'free' });
  const name = 'a'.repeat(200);

  await restoreBackupBytes(app, await editPetColumn(await exportBackupBytes(app), 'name', name));

  expect(await app.listRows(pets)).toMatchObject(Array(14).fill({ name }));
});
