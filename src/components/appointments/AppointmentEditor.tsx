import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/form/FormScreen';
import { OptionalFields } from '@/components/common/form/OptionalFields';
import { PresetNumberField } from '@/components/common/form/PresetNumberField';
import { TextField } from '@/components/common/form/TextField';
import { goBack } from '@/components/common/goBack';
import { openTab } from '@/components/common/openTab';
import { showToast } from '@/components/common/showToast';
import { PetField } from '@/components/pets/PetField';
import { joinDateAndTime } from '@/domain/dates';
import type { Appointment } from '@/domain/entities';
import { useSaveAppointment } from '@/hooks/appointments';
import { getDateParts } from '@/i18n/dateFormats';
import { formatDuration } from '@/i18n/numberFormats';
import {
  appointmentSchema,
  durationMinSchema,
  type AppointmentValues,
} from '@/validation/appointmentSchema';
import { OverlapWarning } from './OverlapWarning';
import { ScheduleFields } from './ScheduleFields';
import { ServiceField } from './ServiceField';
import { useLastAppointmentDefaults } from './useLastAppointmentDefaults';

interface AppointmentEditorProps {
  /** Absent for a new appointment. */
  appointment?: Appointment;
  defaultValues: AppointmentValues;
}

const DURATION_PRESETS = [30, 45, 60, 120];

export function AppointmentEditor({
  appointment,
  defaultValues,
}: AppointmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const saveAppointment = useSaveAppointment();
  const form = useForm({ resolver: zodResolver(appointmentSchema), defaultValues });
  const { control } = form;
  const [petId, date, time, durationText] = useWatch({
    control,
    name: ['petId', 'date', 'time', 'durationMin'],
  });
  const durationMin = durationMinSchema.safeParse(durationText).data;
  useLastAppointmentDefaults(form, appointment ? '' : petId);

  function getSubmitLabel(): string {
    if (appointment) return t('common.saveChanges');
    return time
      ? t('appointments.bookAt', { ...getDateParts(date), time })
      : t('appointments.book');
  }

  function handleSaved(): void {
    showToast(t(appointment ? 'appointments.updated' : 'appointments.booked'));
    if (appointment) goBack();
    else openTab('/agenda', { date, filter: 'day' });
  }

  return (
    <FormScreen
      title={t(appointment ? 'appointments.edit' : 'appointments.new')}
      submitLabel={getSubmitLabel()}
      form={form}
      onSubmit={(input) => saveAppointment({ ...input, id: appointment?.id })}
      onSaved={handleSaved}
      footerNotice={
        time !== '' &&
        durationMin !== undefined && (
          <OverlapWarning
            start={joinDateAndTime(date, time)}
            durationMin={durationMin}
            appointmentId={appointment?.id}
          />
        )
      }
    >
      <PetField control={control} name="petId" isLocked={appointment?.status === 'attended'} />
      <ServiceField control={control} name="services" />
      <ScheduleFields control={control} appointmentId={appointment?.id} />
      <PresetNumberField
        control={control}
        name="durationMin"
        label={t('appointments.duration')}
        presets={DURATION_PRESETS}
        getPresetLabel={formatDuration}
        customLabel={t('appointments.customDuration')}
        unit={t('units.minute')}
      />
      <OptionalFields label={t('common.addNotes')} isInitiallyOpen={defaultValues.notes !== ''}>
        <TextField
          control={control}
          name="notes"
          label={t('common.notes')}
          caption={t('appointments.notesCaption')}
          multiline
        />
      </OptionalFields>
    </FormScreen>
  );
}
