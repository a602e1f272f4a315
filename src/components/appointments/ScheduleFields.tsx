import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WeekStrip } from '@/components/agenda/WeekStrip';
import { cardStyles } from '@/components/common/Card';
import { DatePicker } from '@/components/common/DatePicker';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { TimePicker } from '@/components/common/TimePicker';
import { spaceTokens } from '@/design/tokens';
import { buildTimeSlots } from '@/domain/timeSlots';
import { useDayAppointmentsQuery } from '@/hooks/appointments';
import { useSettings } from '@/hooks/settings';
import { useNow } from '@/hooks/useClock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatMonth } from '@/i18n/dateFormats';
import { joinDetails } from '@/i18n/listFormats';
import type { AppointmentOutput, AppointmentValues } from '@/validation/appointmentSchema';
import { TimeSlotGrid } from './TimeSlotGrid';

interface ScheduleFieldsProps {
  control: Control<AppointmentValues, unknown, AppointmentOutput>;
  /** The edited appointment, which does not make its own slots busy. */
  appointmentId?: string;
}

export function ScheduleFields({ control, appointmentId }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const now = useNow();
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: time, fieldState: timeState } = useController({ control, name: 'time' });
  const datePicker = useDisclosure();
  const timePicker = useDisclosure();
  const appointments =
    useDayAppointmentsQuery(date.value).data?.appointments.filter(
      ({ id }) => id !== appointmentId,
    ) ?? [];

  return (
    <>
      <FieldFrame
        label={joinDetails([t('common.date'), formatMonth(date.value)])}
        action={{ label: t('appointments.otherDate'), onPress: datePicker.open }}
        error={dateState.error?.message}
      >
        <View style={[cardStyles.surface, styles.week]}>
          <WeekStrip date={date.value} onSelect={date.onChange} />
        </View>
      </FieldFrame>
      <FieldFrame
        label={t('appointments.time')}
        action={{ label: t('appointments.otherTime'), onPress: timePicker.open }}
        error={timeState.error?.message}
      >
        <TimeSlotGrid
          slots={buildTimeSlots({ date: date.value, appointments, hours: settings, now })}
          selectedTime={time.value}
          onSelect={time.onChange}
        />
      </FieldFrame>
      {datePicker.isOpen && (
        <DatePicker
          title={t('common.date')}
          date={date.value}
          onSelect={date.onChange}
          onClose={datePicker.close}
        />
      )}
      {timePicker.isOpen && (
        <TimePicker
          title={t('appointments.time')}
          time={time.value || settings.openingTime}
          onSelect={time.onChange}
          onClose={timePicker.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ week: { padding: spaceTokens.xs } });
