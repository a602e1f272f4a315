import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AGENDA_FILTERS, AgendaFilters } from '@/components/agenda/AgendaFilters';
import { AgendaHeader } from '@/components/agenda/AgendaHeader';
import { DayAgenda } from '@/components/agenda/DayAgenda';
import { StatusAgenda } from '@/components/agenda/StatusAgenda';
import { AddButton } from '@/components/common/AddButton';
import { Column } from '@/components/common/Column';
import { useRouteDate } from '@/hooks/useRouteParams';

export default function AgendaRoute(): ReactElement {
  const { t } = useTranslation();
  const date = useRouteDate();
  const parameters = useLocalSearchParams<{ filter?: string }>();
  const filter = AGENDA_FILTERS.find((name) => name === parameters.filter) ?? 'day';

  return (
    <Column fill>
      <AgendaHeader
        date={date}
        isDaySelected={filter === 'day'}
        onSelectDate={(selectedDate) => router.setParams({ date: selectedDate, filter: 'day' })}
      />
      <AgendaFilters
        date={date}
        filter={filter}
        onSelect={(selectedFilter) => router.setParams({ date: '', filter: selectedFilter })}
      />
      {filter === 'day' ? <DayAgenda date={date} /> : <StatusAgenda status={filter} />}
      <AddButton
        label={t('common.add.appointment.label')}
        onPress={() => router.navigate({ pathname: '/appointments/new', params: { date } })}
      />
    </Column>
  );
}
