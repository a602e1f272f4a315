import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CareTiles } from '@/components/common/CareTiles';
import { DateInput } from '@/components/common/form/DateInput';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { FormScreen } from '@/components/common/form/FormScreen';
import { PresetNumberField } from '@/components/common/form/PresetNumberField';
import { TextField } from '@/components/common/form/TextField';
import { goBackWithToast } from '@/components/common/goBack';
import { PetField } from '@/components/pets/PetField';
import { REMINDER_TYPES, type Reminder, type ReminderType } from '@/domain/entities';
import { INTERVAL_PRESETS, SUGGESTED_INTERVAL_DAYS } from '@/domain/reminders';
import { useDeleteReminder, useSaveReminder } from '@/hooks/reminders';
import { useToday } from '@/hooks/useClock';
import { formatRepetition } from '@/i18n/numberFormats';
import { buildReminderSchema } from '@/validation/reminderSchema';

interface ReminderEditorProps {
  petId: string;
  /** Absent for a new reminder. */
  reminder?: Reminder;
}

export function ReminderEditor({ petId, reminder }: ReminderEditorProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const saveReminder = useSaveReminder();
  const deleteReminder = useDeleteReminder();
  const form = useForm({
    resolver: zodResolver(buildReminderSchema(reminder?.title)),
    defaultValues: {
      petId,
      type: reminder?.type ?? 'vaccination',
      title: reminder?.title ?? t('reminders.suggestedTitles.vaccination'),
      dueDate: reminder?.dueDate ?? today,
      intervalDays: String(reminder?.intervalDays ?? SUGGESTED_INTERVAL_DAYS.vaccination),
    },
  });
  const { control, getValues, setValue } = form;
  const type = useWatch({ control, name: 'type' });
  // A treatment decides the pet, the type and the repetition of its reminders.
  const isFromTreatment = Boolean(reminder?.sourceTreatmentId);

  /** Replaces the title and the interval only while they are still the suggested ones. */
  function selectType(selectedType: ReminderType): void {
    if (['', t(`reminders.suggestedTitles.${type}`)].includes(getValues('title')))
      setValue('title', t(`reminders.suggestedTitles.${selectedType}`), { shouldValidate: true });
    if (getValues('intervalDays') === String(SUGGESTED_INTERVAL_DAYS[type]))
      setValue('intervalDays', String(SUGGESTED_INTERVAL_DAYS[selectedType]));
    setValue('type', selectedType, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t(reminder ? 'reminders.edit' : 'reminders.new')}
      submitLabel={t('reminders.save')}
      form={form}
      onSubmit={(input) => saveReminder({ ...input, id: reminder?.id })}
      onSaved={() => goBackWithToast(t('reminders.saved'))}
      deletion={
        reminder && {
          label: t('reminders.delete'),
          message: t('reminders.deleteMessage'),
          successMessage: t('reminders.deleted'),
          onDelete: () => deleteReminder(reminder.id),
        }
      }
    >
      <PetField control={control} name="petId" isLocked={Boolean(reminder)} />
      {!isFromTreatment && (
        <FieldFrame label={t('reminders.fields.type')}>
          <CareTiles
            role="radio"
            names={REMINDER_TYPES}
            selectedNames={[type]}
            onPress={selectType}
          />
        </FieldFrame>
      )}
      <TextField control={control} name="title" label={t('reminders.fields.title')} />
      <DateInput control={control} name="dueDate" label={t('common.date')} />
      {!isFromTreatment && (
        <PresetNumberField
          control={control}
          name="intervalDays"
          label={t('reminders.fields.repetition')}
          presets={INTERVAL_PRESETS[type]}
          getPresetLabel={formatRepetition}
          customLabel={t('reminders.fields.customInterval')}
          unit={t('units.dayUnit')}
        />
      )}
    </FormScreen>
  );
}
