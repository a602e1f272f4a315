import type { ReactElement } from 'react';
import { useDependencies } from '@/dependencies/DependenciesContext';
import {
  getTimePart,
  joinDateAndTime,
  parseLocalDate,
  toLocalDateTime,
  type LocalTime,
} from '@/domain/dates';
import { useToday } from '@/hooks/useClock';

interface TimePickerProps {
  title: string;
  time: LocalTime;
  onSelect: (time: LocalTime) => void;
  onClose: () => void;
}

/** The platform's picker, in wall-clock times. Open while it is mounted. */
export function TimePicker({ title, time, onSelect, onClose }: TimePickerProps): ReactElement {
  const { DateTimePicker } = useDependencies();
  const today = useToday();
  return (
    <DateTimePicker
      mode="time"
      title={title}
      value={parseLocalDate(joinDateAndTime(today, time))}
      onConfirm={(value) => {
        onClose();
        onSelect(getTimePart(toLocalDateTime(value)));
      }}
      onDismiss={onClose}
    />
  );
}
