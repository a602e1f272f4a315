import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { WeekStrip } from '@/components/agenda/WeekStrip';
import type { Recipient } from '@/components/messages/RecipientRow';
import { SendList } from '@/components/messages/SendList';
import { getTimePart } from '@/domain/dates';
import type { AppointmentWithPet } from '@/domain/entities';
import { useDayAppointmentRecipients } from '@/hooks/recipients';
import { useRouteDate } from '@/hooks/useRouteParams';
import { joinDetails } from '@/i18n/listFormats';
import { buildConfirmationDraft } from '@/services/messageDrafts';

function toRecipient(appointment: AppointmentWithPet): Recipient {
  const { start, confirmedAt, pet } = appointment;
  return {
    name: pet.ownerName,
    caption: joinDetails([getTimePart(start), pet.name]),
    draft: buildConfirmationDraft(appointment),
    isSent: confirmedAt !== null,
  };
}

export default function ConfirmationsRoute(): ReactElement {
  const date = useRouteDate();
  return (
    <SendList
      listName="confirmations"
      recipients={useDayAppointmentRecipients(date)}
      toRecipient={toRecipient}
    >
      <WeekStrip
        date={date}
        onSelect={(selectedDate) => router.setParams({ date: selectedDate })}
      />
    </SendList>
  );
}
