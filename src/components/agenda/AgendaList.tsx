import type { ReactElement } from 'react';
import { useOutcomeChange } from '@/components/appointments/useOutcomeChange';
import { PagedList } from '@/components/common/PagedList';
import { SectionHeading } from '@/components/common/SectionHeading';
import type { AgendaItem } from '@/domain/agenda';
import { getDatePart, getTimePart } from '@/domain/dates';
import { useSendMessage } from '@/hooks/messages';
import { useToday } from '@/hooks/useClock';
import type { PagedRows } from '@/hooks/usePagedQuery';
import { findRelativeDayName, formatLongDate } from '@/i18n/dateFormats';
import { joinDetails } from '@/i18n/listFormats';
import { formatMinutes } from '@/i18n/numberFormats';
import { buildConfirmationDraft } from '@/services/messageDrafts';
import { FreeGap } from './FreeGap';
import { NowLine } from './NowLine';
import { SwipeableAppointment } from './SwipeableAppointment';
import { TimeRow } from './TimeRow';

interface AgendaListProps {
  list: PagedRows<AgendaItem>;
  scrollResetKey: string;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function AgendaList(listProps: AgendaListProps): ReactElement {
  const today = useToday();
  const changeOutcome = useOutcomeChange();
  const sendMessage = useSendMessage();

  function renderItem(item: AgendaItem): ReactElement {
    const date = getDatePart(item.start);
    switch (item.kind) {
      case 'dayHeading':
        return (
          <SectionHeading
            title={joinDetails([findRelativeDayName(date, today), formatLongDate(date, today)])}
          />
        );
      case 'now':
        return <NowLine now={item.start} />;
      case 'gap':
        return <FreeGap start={item.start} durationMin={item.durationMin} />;
      case 'appointment': {
        const { appointment } = item;
        return (
          <TimeRow
            time={getTimePart(appointment.start)}
            caption={formatMinutes(appointment.durationMin)}
          >
            <SwipeableAppointment
              appointment={appointment}
              onChangeOutcome={(outcome) => changeOutcome(appointment, outcome)}
              onSendMessage={() => sendMessage(buildConfirmationDraft(appointment))}
            />
          </TimeRow>
        );
      }
    }
  }

  return <PagedList {...listProps} renderRow={renderItem} getItemType={({ kind }) => kind} />;
}
