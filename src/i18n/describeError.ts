import { DatabaseError, FileRejectedError, RecordNotFoundError } from '@/domain/errors';
import { t } from './index';

/** What the user reads about a failed action. */
export function describeError(error: unknown): string {
  if (error instanceof FileRejectedError)
    return t(`errors.files.${error.reason}`, { rowNumber: error.rowNumber });
  if (error instanceof RecordNotFoundError) return t('errors.recordNotFound');
  if (error instanceof DatabaseError)
    return t(error.isDiskFull ? 'errors.diskFull' : 'errors.database');
  return t('errors.unexpected');
}
