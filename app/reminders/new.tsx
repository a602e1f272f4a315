import type { ReactElement } from 'react';
import { QuotaGate } from '@/components/plans/QuotaGate';
import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { useRoutePetId } from '@/hooks/useRouteParams';

export default function NewReminderRoute(): ReactElement {
  return (
    <QuotaGate resource="reminders">
      <ReminderEditor petId={useRoutePetId()} />
    </QuotaGate>
  );
}
