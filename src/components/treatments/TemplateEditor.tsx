import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/form/FormScreen';
import { TextField } from '@/components/common/form/TextField';
import { goBackWithToast } from '@/components/common/goBack';
import type { TreatmentTemplate } from '@/domain/entities';
import { useDeleteTreatmentTemplate, useSaveTreatmentTemplate } from '@/hooks/treatmentTemplates';
import {
  EMPTY_MEDICATION,
  toMedicationValues,
  treatmentTemplateSchema,
} from '@/validation/treatmentSchema';
import { MedicationFields } from './MedicationFields';

interface TemplateEditorProps {
  /** Without an `id`, the values that a new template starts with. */
  template: Partial<TreatmentTemplate>;
}

export function TemplateEditor({ template }: TemplateEditorProps): ReactElement {
  const { t } = useTranslation();
  const { id, name = '', diagnosis = '', medications } = template;
  const saveTemplate = useSaveTreatmentTemplate();
  const deleteTemplate = useDeleteTreatmentTemplate();
  const form = useForm({
    resolver: zodResolver(treatmentTemplateSchema),
    defaultValues: {
      name,
      diagnosis,
      medications: medications?.map(toMedicationValues) ?? [EMPTY_MEDICATION],
    },
  });

  return (
    <FormScreen
      title={t(id ? 'templates.edit' : 'templates.new')}
      submitLabel={t('templates.save')}
      form={form}
      onSubmit={(input) => saveTemplate({ ...input, id })}
      onSaved={() => goBackWithToast(t('templates.saved'))}
      deletion={
        id
          ? {
              label: t('templates.delete'),
              message: t('templates.deleteMessage'),
              successMessage: t('templates.deleted'),
              onDelete: () => deleteTemplate(id),
            }
          : undefined
      }
    >
      <TextField control={form.control} name="name" label={t('templates.name')} />
      <TextField control={form.control} name="diagnosis" label={t('treatments.fields.diagnosis')} />
      <FormProvider {...form}>
        <MedicationFields />
      </FormProvider>
    </FormScreen>
  );
}
