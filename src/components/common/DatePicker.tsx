import type { ReactElement } from 'react';
import { MIN_DATE } from '@/config/inputLimits';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { parseLocalDate, toLocalDate, type LocalDate } from '@/domain/dates';

interface DatePickerProps {
  title: string;
  date: LocalDate;
  maximumDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

/** The platform's picker, in calendar days. Open while it is mounted. */
export function DatePicker({
  title,
  date,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  const { DateTimePicker } = useDependencies();
  return (
    <DateTimePicker
      mode="date"
      title={title}
      value={parseLocalDate(date)}
      minimumDate={parseLocalDate(MIN_DATE)}
      maximumDate={maximumDate ? parseLocalDate(maximumDate) : undefined}
      onConfirm={(value) => {
        onClose();
        onSelect(toLocalDate(value));
      }}
      onDismiss={onClose}
    />
  );
}
