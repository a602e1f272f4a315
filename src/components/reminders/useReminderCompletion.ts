import { useTranslation } from 'react-i18next';
import { playSuccessHaptic } from '@/components/common/playSuccessHaptic';
import { showToast } from '@/components/common/showToast';
import type { Reminder } from '@/domain/entities';
import {
  useCompleteOverdueTreatmentReminders,
  useCompleteReminder,
  useReactivateReminders,
  useUndoCompletion,
} from '@/hooks/reminders';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatDate } from '@/i18n/dateFormats';

interface ReminderCompletion {
  completeReminder: (reminder: Reminder) => void;
  completeOverdueGroup: (treatmentId: string) => void;
}

/** Marks reminders done, with haptics and a toast that offers to undo it. */
export function useReminderCompletion(): ReminderCompletion {
  const { t } = useTranslation();
  const completeReminder = useCompleteReminder();
  const completeGroup = useCompleteOverdueTreatmentReminders();
  const singleUndo = useAsyncAction(useUndoCompletion());
  const groupUndo = useAsyncAction(useReactivateReminders());

  function announceCompletion(message: string, undo: () => void): void {
    playSuccessHaptic();
    showToast(message, { actions: [{ label: t('common.undo'), onPress: undo }] });
  }

  const singleCompletion = useAsyncAction(
    async (reminder: Reminder) => {
      const completion = await completeReminder(reminder);
      if (!completion) return showToast(t('reminders.alreadyDone'));
      const message = completion.nextDueDate
        ? t('reminders.doneWithNext', { date: formatDate(completion.nextDueDate) })
        : t('reminders.done');
      announceCompletion(message, () => singleUndo.run(completion));
    },
    { hasCooldown: true },
  );

  const groupCompletion = useAsyncAction(
    async (treatmentId: string) => {
      const reminderIds = await completeGroup(treatmentId);
      announceCompletion(t('reminders.doneCount', { count: reminderIds.length }), () =>
        groupUndo.run(reminderIds),
      );
    },
    { hasCooldown: true },
  );

  return { completeReminder: singleCompletion.run, completeOverdueGroup: groupCompletion.run };
}
