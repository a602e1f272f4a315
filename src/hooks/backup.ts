import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteReplacedSnapshot, findReplacedEntry } from '@/database/replacedSnapshot';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getDatePart,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/dates';
import { formatElapsedTime } from '@/i18n/dateFormats';
import { eraseAllData } from '@/services/backup/eraseAllData';
import { MANIFEST_ENTRY_NAME, parseManifest } from '@/services/backup/manifest';
import { restoreBackup, type RestoreRequest } from '@/services/backup/restoreBackup';
import { useDirectoryCountsQuery } from './pets';
import { useSettings } from './settings';
import { useToday } from './useClock';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceMutation, useWrite, type Mutation } from './useWrite';

interface BackupAge {
  description: string;
  /** There are records, and no backup from the last seven days. */
  isStale: boolean;
}

export function isOlderThanBackupInterval(
  date: LocalDate | LocalDateTime | null,
  today: LocalDate,
): boolean {
  return date === null || countDaysBetween(getDatePart(date), today) >= DAYS_PER_WEEK;
}

export function useBackupAge(): BackupAge {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const today = useToday();
  const hasRecords = Boolean(useDirectoryCountsQuery().data?.owners);

  return {
    description: lastBackupAt
      ? t('backup.age', { elapsedTime: formatElapsedTime(getDatePart(lastBackupAt), today) })
      : t('backup.never'),
    isStale: hasRecords && isOlderThanBackupInterval(lastBackupAt, today),
  };
}

/** When the last restore replaced the data. Null when there is nothing to undo. */
export function useReplacedAtQuery(): UseQueryResult<LocalDateTime | null> {
  return useDatabaseQuery(['backup', 'replacedAt'], async (connection) => {
    const manifestText = await findReplacedEntry(connection, MANIFEST_ENTRY_NAME);
    return manifestText && parseManifest(manifestText).createdAt;
  });
}

export function useRestoreBackup(): Mutation<RestoreRequest> {
  return useServiceMutation(restoreBackup);
}

export function useDiscardReplacedData(): Mutation<void> {
  return useWrite(({ connection }) => deleteReplacedSnapshot(connection));
}

export function useEraseAllData(): Mutation<void> {
  return useServiceMutation(eraseAllData);
}
