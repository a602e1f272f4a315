import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordLoader } from '@/components/common/RecordLoader';
import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { useReminderQuery } from '@/hooks/reminders';
import { useRouteId } from '@/hooks/useRouteParams';

export default function EditReminderRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useReminderQuery(useRouteId());
  return (
    <RecordLoader title={t('reminders.edit')} query={query}>
      {(reminder) => <ReminderEditor petId={reminder.petId} reminder={reminder} />}
    </RecordLoader>
  );
}
