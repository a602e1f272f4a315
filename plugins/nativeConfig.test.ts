import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import withDatabaseBackup from './withDatabaseBackup';

const { ios, android } = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
)._internal.modResults;
const { manifest } = android.manifest;

it('declares Spanish as the only localization', () => {
  expect(ios.infoPlist).toMatchObject({
    CFBundleDevelopmentRegion: 'es',
    CFBundleLocalizations: ['es'],
  });
});

it('asks iOS only for contacts, camera and photos, in Spanish', () => {
  // The dev launcher removes its own text from a release build.
  const usageDescriptions = Object.entries(ios.infoPlist).filter(
    ([key, text]) => key.endsWith('UsageDescription') && !text.includes('Expo Dev Launcher'),
  );

  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSContactsUsageDescription: expect.stringMatching(/^Trufa lee/),
    NSCameraUsageDescription: expect.stringMatching(/^Trufa usa/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Trufa abre/),
  });
});

it('has no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

it('declares only the Android permissions that it uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  // The camera needs WRITE_EXTERNAL_STORAGE up to Android 9.
  expect(permissions.sort()).toEqual([
    'INTERNET',
    'READ_CONTACTS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('can query the WhatsApp scheme on iOS', () => {
  expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp']);
});

it('can query the WhatsApp scheme on Android', () => {
  const schemes = manifest.queries
    .flatMap(({ intent }) => intent)
    .map(({ data }) => data?.[0].$['android:scheme']);

  expect(schemes).toContain('whatsapp');
});

it.each([
  ['fullBackupContent', 'full-backup-content'],
  ['dataExtractionRules', 'cloud-backup'],
  ['dataExtractionRules', 'device-transfer'],
])('includes the database in %s, under %s', async (attribute, element) => {
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'trufa-'));
  const resourceName = manifest.application[0].$[`android:${attribute}`].slice(1);

  await withDatabaseBackup({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
  const rules = readFileSync(
    join(platformProjectRoot, `app/src/main/res/${resourceName}.xml`),
    'utf8',
  );
  rmSync(platformProjectRoot, { recursive: true });

  expect(rules).toContain(`<${element}><include domain="file" path="SQLite/" />`);
});
