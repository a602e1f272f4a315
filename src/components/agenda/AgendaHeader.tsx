import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { DatePicker } from '@/components/common/DatePicker';
import { HeaderPanel } from '@/components/common/HeaderPanel';
import { Icon } from '@/components/common/Icon';
import { RoundButton } from '@/components/common/RoundButton';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { sizeTokens, spaceTokens } from '@/design/tokens';
import type { LocalDate } from '@/domain/dates';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatMonth } from '@/i18n/dateFormats';
import { WeekStrip } from './WeekStrip';

interface AgendaHeaderProps {
  date: LocalDate;
  isDaySelected: boolean;
  onSelectDate: (date: LocalDate) => void;
}

export function AgendaHeader({
  date,
  isDaySelected,
  onSelectDate,
}: AgendaHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const datePicker = useDisclosure();

  return (
    <HeaderPanel>
      <Row justify="space-between">
        <Touchable
          label={t('agenda.chooseDate', { month: formatMonth(date) })}
          onPress={datePicker.open}
          style={styles.month}
        >
          <AppText variant={isNarrow ? 'heading' : 'title'}>{formatMonth(date)}</AppText>
          <Icon name="chevron-down" size={20} />
        </Touchable>
        <RoundButton
          label={t('agenda.confirmDay')}
          icon="logo-whatsapp"
          color="success"
          background="successSoft"
          onPress={() => router.navigate({ pathname: '/confirmations', params: { date } })}
        />
      </Row>
      <WeekStrip date={date} isDateSelected={isDaySelected} onSelect={onSelectDate} />
      {datePicker.isOpen && (
        <DatePicker
          title={t('common.date')}
          date={date}
          onSelect={onSelectDate}
          onClose={datePicker.close}
        />
      )}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  month: {
    minHeight: sizeTokens.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaceTokens.sm,
  },
});
