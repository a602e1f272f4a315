import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { groupAppointmentsByDay } from '@/domain/agenda';
import { useAppointmentListQuery } from '@/hooks/appointments';
import { AgendaList } from './AgendaList';

interface StatusAgendaProps {
  status: 'pending' | 'attended';
}

export function StatusAgenda({ status }: StatusAgendaProps): ReactElement {
  const { t } = useTranslation();
  const list = useAppointmentListQuery(status);
  const rows = useMemo(() => groupAppointmentsByDay(list.rows), [list.rows]);

  return (
    <AgendaList
      list={{ ...list, rows }}
      scrollResetKey={status}
      emptyState={
        <EmptyState
          appearance={{ icon: 'checkmark-done', tone: 'success' }}
          title={t(`agenda.empty.${status}.title`)}
          message={t(`agenda.empty.${status}.message`)}
        />
      }
    />
  );
}
