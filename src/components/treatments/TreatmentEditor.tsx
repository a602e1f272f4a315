import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateInput } from '@/components/common/form/DateInput';
import { FormScreen } from '@/components/common/form/FormScreen';
import { TextField } from '@/components/common/form/TextField';
import { goBack } from '@/components/common/goBack';
import { Notice } from '@/components/common/Notice';
import { showToast } from '@/components/common/showToast';
import { PetField } from '@/components/pets/PetField';
import { showReminderLimitToast } from '@/components/plans/showReminderLimitToast';
import type { Treatment, TreatmentTemplate } from '@/domain/entities';
import { useSaveTreatment } from '@/hooks/treatments';
import { useToday } from '@/hooks/useClock';
import type { TreatmentResult } from '@/services/treatments';
import {
  EMPTY_MEDICATION,
  toMedicationValues,
  treatmentSchema,
} from '@/validation/treatmentSchema';
import { DiagnosisField } from './DiagnosisField';
import { MedicationFields } from './MedicationFields';
import { ReminderPreview } from './ReminderPreview';
import { TemplateChips } from './TemplateChips';

interface TreatmentEditorProps {
  petId: string;
  /** Absent for a new treatment. */
  treatment?: Treatment;
}

export function TreatmentEditor({ petId, treatment }: TreatmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const saveTreatment = useSaveTreatment();
  const form = useForm({
    resolver: zodResolver(treatmentSchema),
    defaultValues: {
      petId,
      diagnosis: treatment?.diagnosis ?? '',
      medications: treatment?.medications.map((medication) => ({
        ...toMedicationValues(medication),
        id: medication.id,
      })) ?? [EMPTY_MEDICATION],
      startDate: treatment?.startDate ?? today,
      notes: treatment?.notes ?? '',
    },
  });
  const { control, setValue } = form;

  function applyTemplate({ diagnosis, medications }: TreatmentTemplate): void {
    setValue('diagnosis', diagnosis, { shouldDirty: true });
    setValue('medications', medications.map(toMedicationValues), { shouldDirty: true });
    form.clearErrors(['diagnosis', 'medications']);
  }

  function handleSaved({ createdCount, omittedCount }: TreatmentResult): void {
    goBack();
    const message = t('treatments.saved', { count: createdCount });
    if (omittedCount > 0)
      showReminderLimitToast(`${message}. ${t('treatments.omitted', { count: omittedCount })}`);
    else showToast(message);
  }

  return (
    <FormScreen
      title={t(treatment ? 'treatments.edit' : 'treatments.new')}
      submitLabel={t('treatments.save')}
      form={form}
      onSubmit={(input) => saveTreatment({ ...input, id: treatment?.id })}
      onSaved={handleSaved}
    >
      <FormProvider {...form}>
        <PetField control={control} name="petId" isLocked={Boolean(treatment)} />
        {!treatment && <TemplateChips onApply={applyTemplate} />}
        <DiagnosisField />
        <MedicationFields />
        <DateInput control={control} name="startDate" label={t('treatments.fields.startDate')} />
        {treatment?.suspendedOn ? (
          <Notice tone="warning" message={t('treatments.suspendedEdit')} />
        ) : (
          <ReminderPreview />
        )}
        <TextField
          control={control}
          name="notes"
          label={t('common.notes')}
          placeholder={t('common.optional')}
          caption={t('treatments.notesCaption')}
          multiline
        />
      </FormProvider>
    </FormScreen>
  );
}
