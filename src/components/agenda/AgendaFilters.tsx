import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { FilterBar } from '@/components/common/FilterBar';
import type { LocalDate } from '@/domain/dates';
import { useDayTotalsQuery, usePendingCountQuery } from '@/hooks/appointments';
import { useToday } from '@/hooks/useClock';
import { appendCount } from '@/i18n/listFormats';

export const AGENDA_FILTERS = ['day', 'pending', 'attended'] as const;
type AgendaFilter = (typeof AGENDA_FILTERS)[number];

interface AgendaFiltersProps {
  date: LocalDate;
  filter: AgendaFilter;
  onSelect: (filter: AgendaFilter) => void;
}

export function AgendaFilters({ date, filter, onSelect }: AgendaFiltersProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: todayTotals } = useDayTotalsQuery(today);
  const { data: pendingCount } = usePendingCountQuery();
  const counts = {
    day: todayTotals && todayTotals.attendedCount + todayTotals.pendingCount,
    pending: pendingCount,
    attended: undefined,
  };

  return (
    <FilterBar>
      {AGENDA_FILTERS.map((name) => (
        <ChoiceChip
          key={name}
          testID={`agenda.filter.${name}`}
          label={appendCount(t(`agenda.filters.${name}`), counts[name])}
          isSelected={name === filter && (name !== 'day' || date === today)}
          onPress={() => onSelect(name)}
        />
      ))}
    </FilterBar>
  );
}
