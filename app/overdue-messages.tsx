import type { ReactElement } from 'react';
import type { Recipient } from '@/components/messages/RecipientRow';
import { SendList } from '@/components/messages/SendList';
import type { ReminderWithPet } from '@/domain/entities';
import { useOverdueReminderRecipients } from '@/hooks/recipients';
import { useToday } from '@/hooks/useClock';
import { formatElapsedTime } from '@/i18n/dateFormats';
import { joinDetails } from '@/i18n/listFormats';
import { buildReminderDraft } from '@/services/messageDrafts';

export default function OverdueMessagesRoute(): ReactElement {
  const today = useToday();

  function toRecipient(reminder: ReminderWithPet): Recipient {
    const { title, dueDate, messageSentAt, pet } = reminder;
    return {
      name: pet.ownerName,
      caption: joinDetails([pet.name, title, formatElapsedTime(dueDate, today)]),
      draft: buildReminderDraft(reminder),
      isSent: messageSentAt !== null && messageSentAt >= dueDate,
    };
  }

  return (
    <SendList
      listName="overdue"
      recipients={useOverdueReminderRecipients()}
      toRecipient={toRecipient}
    />
  );
}
