import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';
import { buildDayTimeline } from '@/domain/agenda';
import type { LocalDate } from '@/domain/dates';
import { useDayAppointmentsQuery } from '@/hooks/appointments';
import { useSettings } from '@/hooks/settings';
import { useNow } from '@/hooks/useClock';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatLongDate } from '@/i18n/dateFormats';
import { AgendaList } from './AgendaList';
import { DayTotal } from './DayTotal';

interface DayAgendaProps {
  date: LocalDate;
}

export function DayAgenda({ date }: DayAgendaProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const query = useDayAppointmentsQuery(date);
  const rows = query.data ? buildDayTimeline({ ...query.data, hours: settings, now }) : [];

  const emptyState = (
    <EmptyState
      isCompact={isNarrow}
      appearance={{ icon: 'calendar', tone: 'primary' }}
      title={t('agenda.empty.day.title')}
      message={t('agenda.empty.day.message', { date: formatLongDate(date) })}
    >
      <ActionButton
        variant="soft"
        label={t('agenda.book')}
        onPress={() => router.navigate({ pathname: '/appointments/new', params: { date } })}
      />
    </EmptyState>
  );
  return (
    <AgendaList
      list={{ rows, query }}
      scrollResetKey={date}
      header={rows.length > 0 ? <DayTotal date={date} /> : undefined}
      emptyState={emptyState}
    />
  );
}
