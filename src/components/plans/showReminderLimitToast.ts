import { showToast } from '@/components/common/showToast';
import { openPaywall } from '@/hooks/plan';
import { t } from '@/i18n';

/** For a save that succeeded although the Free limit left out some of its reminders. */
export function showReminderLimitToast(message: string): void {
  showToast(message, {
    isError: true,
    actions: [{ label: t('plans.seePro'), onPress: () => openPaywall('reminders') }],
  });
}
