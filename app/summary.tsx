import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { QueryContent } from '@/components/common/QueryContent';
import { RoundButton } from '@/components/common/RoundButton';
import { Row } from '@/components/common/Row';
import { StackScreen } from '@/components/common/StackScreen';
import { MonthReport } from '@/components/summary/MonthReport';
import { addMonthsToLocalDate, getMonthStart } from '@/domain/dates';
import { useMonthOverviewQuery } from '@/hooks/appointments';
import { useToday } from '@/hooks/useClock';
import { formatMonth } from '@/i18n/dateFormats';

export default function MonthSummaryRoute(): ReactElement {
  const { t } = useTranslation();
  const [monthStart, setMonthStart] = useState(getMonthStart(useToday()));
  const query = useMonthOverviewQuery(monthStart);

  return (
    <StackScreen title={t('summary.title')}>
      <Row justify="space-between">
        <RoundButton
          label={t('summary.previousMonth')}
          icon="chevron-back"
          onPress={() => setMonthStart(addMonthsToLocalDate(monthStart, -1))}
        />
        <AppText variant="heading" role="heading" isCentered>
          {formatMonth(monthStart)}
        </AppText>
        <RoundButton
          label={t('summary.nextMonth')}
          icon="chevron-forward"
          onPress={() => setMonthStart(addMonthsToLocalDate(monthStart, 1))}
        />
      </Row>
      <QueryContent query={query}>{(overview) => <MonthReport overview={overview} />}</QueryContent>
    </StackScreen>
  );
}
