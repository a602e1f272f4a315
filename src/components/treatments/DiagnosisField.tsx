import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Assistant } from '@/components/assistant/Assistant';
import { TextField } from '@/components/common/form/TextField';
import { usePetQuery } from '@/hooks/pets';
import { useProAccessCheck } from '@/hooks/plan';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { TreatmentValues } from '@/validation/treatmentSchema';

/** The diagnosis of the enclosing treatment form, with the assistant that can fill it in. */
export function DiagnosisField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<TreatmentValues>();
  const { data: pet } = usePetQuery(useWatch({ control, name: 'petId' }));
  const checkProAccess = useProAccessCheck();
  const assistant = useDisclosure();

  async function openAssistant(): Promise<void> {
    if (checkProAccess('ai') && (await trigger('petId'))) assistant.open();
  }

  function copyDiagnosis(diagnosis: string): void {
    setValue('diagnosis', diagnosis, { shouldDirty: true, shouldValidate: true });
    assistant.close();
  }

  return (
    <>
      <TextField
        control={control}
        name="diagnosis"
        label={t('treatments.fields.diagnosis')}
        action={{
          label: t('assistant.open'),
          icon: 'sparkles',
          color: 'accent',
          onPress: openAssistant,
        }}
      />
      {pet && (
        <Assistant
          key={pet.id}
          pet={pet}
          isOpen={assistant.isOpen}
          onCopy={copyDiagnosis}
          onClose={assistant.close}
        />
      )}
    </>
  );
}
