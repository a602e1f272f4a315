import { z } from 'zod/v3';
import { FileRejectedError } from '@/domain/errors';

export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'manifest.json';

/** The text of each entry of a backup, by entry name. */
export type Snapshot = Map<string, string>;

const identitySchema = z.object({
  app: z.literal('trufa'),
  formatVersion: z.number().int().positive(),
});

const manifestSchema = identitySchema.extend({
  createdAt: z.string().datetime({ local: true }),
  trialStart: z.string().datetime().nullable(),
  tables: z.record(
    z.string(),
    z.object({
      columns: z.array(z.string()),
      rowCount: z.number().int(),
      entryCount: z.number().int(),
    }),
  ),
});

export type Manifest = z.output<typeof manifestSchema>;

export function getEntryName(tableName: string, entryIndex: number): string {
  return `${tableName}/${entryIndex}.json`;
}

export function parseEntry(text: string | undefined, entryName: string): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    throw new FileRejectedError('corruptBackup', `entry ${entryName} is missing or is not JSON`);
  }
}

export function parseManifest(text: string | undefined): Manifest {
  const json = text === undefined ? null : parseEntry(text, MANIFEST_ENTRY_NAME);
  const { data: identity } = identitySchema.safeParse(json);
  if (!identity)
    throw new FileRejectedError('foreignZip', `${MANIFEST_ENTRY_NAME} does not identify Trufa`);
  if (identity.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new FileRejectedError(
      'newerBackup',
      `formatVersion ${identity.formatVersion} exceeds ${BACKUP_FORMAT_VERSION}`,
    );
  }

  const { data: manifest } = manifestSchema.safeParse(json);
  if (!manifest)
    throw new FileRejectedError(
      'corruptBackup',
      `${MANIFEST_ENTRY_NAME} does not match its schema`,
    );
  return manifest;
}
