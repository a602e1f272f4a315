import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '@/dependencies/dateTimePicker';
import { t } from '@/i18n';

/** Uses the imperative API: the library's component reopens whenever a callback changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const openPicker = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      positiveButton: { label: t('common.accept') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss,
    });
  });

  useEffect(() => openPicker(), []);

  return null;
}
