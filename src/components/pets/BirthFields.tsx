import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/common/Column';
import { DateInput } from '@/components/common/form/DateInput';
import { TextField } from '@/components/common/form/TextField';
import { LinkButton } from '@/components/common/LinkButton';
import { useToday } from '@/hooks/useClock';
import type { PetEditorForm } from './usePetEditorForm';

interface BirthFieldsProps {
  form: PetEditorForm;
}

export function BirthFields({ form }: BirthFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue } = form;
  const [isEstimated, ageUnit] = useWatch({
    control,
    name: ['birth.isEstimated', 'birth.ageUnit'],
  });

  const unitButton = (
    <LinkButton
      isInline
      icon="swap-vertical"
      label={t(`pets.ageUnits.${ageUnit}`)}
      onPress={() =>
        setValue('birth.ageUnit', ageUnit === 'years' ? 'months' : 'years', { shouldDirty: true })
      }
    />
  );

  return (
    <Column gap="md">
      {isEstimated ? (
        <TextField
          control={control}
          name="birth.ageCount"
          label={t('pets.fields.age')}
          inputMode="decimal"
          trailing={unitButton}
        />
      ) : (
        <DateInput
          control={control}
          name="birth.date"
          label={t('pets.fields.birthDate')}
          maximumDate={today}
        />
      )}
      <Column align="flex-start">
        <LinkButton
          isInline
          label={t(isEstimated ? 'pets.form.useBirthDate' : 'pets.form.useAge')}
          onPress={() => setValue('birth.isEstimated', !isEstimated, { shouldDirty: true })}
        />
      </Column>
    </Column>
  );
}
