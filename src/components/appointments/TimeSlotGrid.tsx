import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { selectionStyles } from '@/components/common/selectionStyles';
import { Touchable } from '@/components/common/Touchable';
import { colorTokens, radiusTokens, spaceTokens } from '@/design/tokens';
import type { LocalTime } from '@/domain/dates';
import type { TimeSlot } from '@/domain/timeSlots';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface TimeSlotGridProps {
  slots: TimeSlot[];
  selectedTime: LocalTime;
  onSelect: (time: LocalTime) => void;
}

export function TimeSlotGrid({ slots, selectedTime, onSelect }: TimeSlotGridProps): ReactElement {
  const { t } = useTranslation();
  const cellWidth = useHasLargeText() ? '50%' : '25%';
  const isCustomTime = selectedTime !== '' && !slots.some(({ time }) => time === selectedTime);
  const shownSlots = isCustomTime ? [{ time: selectedTime, busyPetName: null }, ...slots] : slots;

  if (shownSlots.length === 0) return <Notice message={t('appointments.noSlots')} />;
  return (
    <Row wrap gap="none" align="stretch" role="radiogroup" style={styles.grid}>
      {shownSlots.map(({ time, busyPetName }) => {
        const isSelected = time === selectedTime;
        const idleColor = busyPetName ? 'neutral' : 'text';
        return (
          <View key={time} style={[styles.cell, { width: cellWidth }]}>
            <Touchable
              role="radio"
              label={
                busyPetName ? t('appointments.busySlot', { time, petName: busyPetName }) : time
              }
              aria-checked={isSelected}
              onPress={() => onSelect(time)}
              style={[
                selectionStyles.option,
                styles.slot,
                !!busyPetName && styles.busy,
                isSelected && selectionStyles.selected,
              ]}
            >
              <AppText
                variant={isSelected ? 'emphasis' : 'body'}
                color={isSelected ? 'primary' : idleColor}
              >
                {time}
              </AppText>
              {!!busyPetName && (
                <AppText variant="tab" color="neutral" numberOfLines={1}>
                  {busyPetName}
                </AppText>
              )}
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spaceTokens.xs },
  cell: { padding: spaceTokens.xs },
  slot: { flexGrow: 1, paddingHorizontal: spaceTokens.xs, borderRadius: radiusTokens.field },
  busy: {
    borderStyle: 'dashed',
    borderColor: colorTokens.outline,
    backgroundColor: colorTokens.background,
  },
});
