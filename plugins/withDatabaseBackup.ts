import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

// An `include` leaves out everything else, such as secure storage, whose keys cannot be moved.
const DATABASE_RULE = '<include domain="file" path="SQLite/" />';

const RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${DATABASE_RULE}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${DATABASE_RULE}</cloud-backup>
  <device-transfer>${DATABASE_RULE}</device-transfer>
</data-extraction-rules>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await mkdir(outputDirectory, { recursive: true });
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        await writeFile(
          join(outputDirectory, name),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      }
      return modConfig;
    },
  ]);

/** Puts the database in Android's cloud backup and phone-to-phone transfer. */
const withDatabaseBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });

export default withDatabaseBackup;
