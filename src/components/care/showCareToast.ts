import { showToast } from '@/components/common/showToast';
import { showReminderLimitToast } from '@/components/plans/showReminderLimitToast';
import { FREE_LIMITS } from '@/domain/plans';
import { t } from '@/i18n';
import type { CareResult } from '@/services/careRecords';

export function showCareToast({ isReminderBlocked }: CareResult): void {
  if (isReminderBlocked)
    showReminderLimitToast(t('care.savedWithoutReminder', { limit: FREE_LIMITS.reminders }));
  else showToast(t('care.saved'));
}
