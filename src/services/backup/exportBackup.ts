import type { ServiceDependencies } from '@/dependencies/appDependencies';
import type { SharedFile } from '@/dependencies/fileGateway';
import { getDatePart, getTimePart } from '@/domain/dates';
import { scaleProgress, type ReportProgress } from '@/domain/progress';
import { buildFileName } from '@/domain/text';
import { t } from '@/i18n';
import { runWrite } from '@/services/runWrite';
import { packSnapshot } from './archive';
import { createSnapshot } from './createSnapshot';
import { validateSnapshot } from './validateSnapshot';

export async function createBackupFile(
  dependencies: ServiceDependencies,
  reportProgress: ReportProgress,
): Promise<SharedFile> {
  const snapshot = await runWrite(
    dependencies,
    createSnapshot,
    scaleProgress(reportProgress, 0, 0.15),
  );
  // A file that restore would refuse must never be handed to the user as a backup.
  const { manifest } = await validateSnapshot(snapshot, scaleProgress(reportProgress, 0.15, 0.5));
  const bytes = await packSnapshot(snapshot, scaleProgress(reportProgress, 0.5, 1));
  await reportProgress(1);

  const { createdAt } = manifest;
  const name = buildFileName(
    [t('backup.fileName'), getDatePart(createdAt), getTimePart(createdAt).replace(':', '')],
    'zip',
  );
  return { name, mimeType: 'application/zip', bytes };
}
