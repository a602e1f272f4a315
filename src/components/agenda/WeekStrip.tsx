import type { ReactElement } from 'react';
import { Row } from '@/components/common/Row';
import { SwipePager } from '@/components/common/SwipePager';
import {
  addDaysToLocalDate,
  DAYS_PER_WEEK,
  getDayRange,
  getWeekStart,
  listConsecutiveDates,
  type LocalDate,
} from '@/domain/dates';
import { useAppointmentCountsByDateQuery } from '@/hooks/appointments';
import { WeekDay } from './WeekDay';

interface WeekStripProps {
  date: LocalDate;
  isDateSelected?: boolean;
  onSelect: (date: LocalDate) => void;
}

/** The week of `date`. A swipe selects the same weekday of the adjacent week. */
export function WeekStrip({ date, isDateSelected = true, onSelect }: WeekStripProps): ReactElement {
  const weekStart = getWeekStart(date);
  const { data: appointmentCounts } = useAppointmentCountsByDateQuery(
    getDayRange(weekStart, DAYS_PER_WEEK),
  );

  return (
    <SwipePager
      onSwipe={(weekOffset) => onSelect(addDaysToLocalDate(date, weekOffset * DAYS_PER_WEEK))}
    >
      <Row gap="none" role="radiogroup" testID="agenda.weekStrip">
        {listConsecutiveDates(weekStart, DAYS_PER_WEEK).map((day, weekdayIndex) => (
          <WeekDay
            key={weekdayIndex}
            date={day}
            appointmentCount={appointmentCounts?.[day] ?? 0}
            isSelected={isDateSelected && day === date}
            onPress={() => onSelect(day)}
          />
        ))}
      </Row>
    </SwipePager>
  );
}
