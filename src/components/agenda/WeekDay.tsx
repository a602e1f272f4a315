import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { GestureButton } from '@/components/common/GestureButton';
import { colorTokens, radiusTokens } from '@/design/tokens';
import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { formatLongDate, getDateParts } from '@/i18n/dateFormats';

interface WeekDayProps {
  date: LocalDate;
  appointmentCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** Seven days share one line, so their text scales only this far. */
const MAX_FONT_SCALE = 1.25;

export function WeekDay({
  date,
  appointmentCount,
  isSelected,
  onPress,
}: WeekDayProps): ReactElement {
  const { t } = useTranslation();
  const isToday = date === useToday();
  const { shortWeekday, day } = getDateParts(date);

  return (
    <GestureButton
      label={`${formatLongDate(date)}, ${t('counts.appointments', { count: appointmentCount })}`}
      isSelected={isSelected}
      contentStyle={styles.content}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'surface' : 'neutral'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {shortWeekday}
      </AppText>
      <AppText
        variant="figure"
        color={isSelected ? 'surface' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {day}
      </AppText>
      <View
        style={[
          styles.dot,
          appointmentCount > 0 && {
            backgroundColor: isSelected ? colorTokens.progressOnDark : colorTokens.primary,
          },
        ]}
      />
    </GestureButton>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, borderRadius: radiusTokens.button },
  content: { alignItems: 'center', paddingVertical: 6 },
  today: { backgroundColor: colorTokens.primarySoft },
  selected: { backgroundColor: colorTokens.primary },
  dot: { width: 5, height: 5, marginTop: 2, borderRadius: radiusTokens.pill },
});
