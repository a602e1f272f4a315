import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { BottomSheet } from '@/components/common/BottomSheet';
import type { DateTimePickerProps } from '@/dependencies/dateTimePicker';
import { t } from '@/i18n';

export function IosDateTimePicker({
  title,
  value,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet
      title={title}
      onClose={onDismiss}
      footer={<ActionButton label={t('common.accept')} onPress={() => onConfirm(selectedDate)} />}
    >
      {/* iOS honors `locale` only for the spinner display. */}
      <DateTimePicker
        {...pickerProps}
        value={selectedDate}
        display="spinner"
        locale="es-ES"
        themeVariant="light"
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
        testID="dateTimePicker.spinner"
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
