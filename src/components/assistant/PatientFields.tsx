import type { ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/common/form/ChipField';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { Grid } from '@/components/common/Grid';
import { WeightField } from '@/components/weights/WeightField';
import { SPECIES } from '@/domain/entities';
import type { SuggestionRequest } from '@/domain/suggestions';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinDetails } from '@/i18n/listFormats';
import type { AssistantValues } from '@/validation/assistantSchema';

interface PatientFieldsProps {
  control: Control<AssistantValues, unknown, SuggestionRequest>;
}

/** What the assistant is told about the pet: one line, until the user edits it. */
export function PatientFields({ control }: PatientFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [species, breed, ageYears, weightKg] = useWatch({
    control,
    name: ['species', 'breed', 'ageYears', 'weightKg'],
  });
  const { errors } = useFormState({ control });
  const editing = useDisclosure();

  if (!editing.isOpen && !(errors.breed ?? errors.ageYears ?? errors.weightKg)) {
    const age =
      ageYears === '1'
        ? t('units.years', { count: 1 })
        : ageYears && `${ageYears} ${t('pets.ageUnits.years')}`;
    return (
      <SelectField
        label={t('assistant.patient')}
        value={joinDetails([
          t(`pets.species.${species}`),
          breed,
          age,
          weightKg && `${weightKg}\u00a0${t('units.kg')}`,
        ])}
        placeholder=""
        icon="create-outline"
        onPress={editing.open}
      />
    );
  }

  return (
    <>
      <ChipField
        control={control}
        name="species"
        label={t('pets.fields.species')}
        values={SPECIES}
        getLabel={(value) => t(`pets.species.${value}`)}
      />
      <TextField control={control} name="breed" label={t('pets.fields.breed')} />
      <Grid minCellWidth={130} gap="md">
        <TextField
          control={control}
          name="ageYears"
          label={t('assistant.age')}
          unit={t('pets.ageUnits.years')}
          inputMode="decimal"
        />
        <WeightField control={control} name="weightKg" />
      </Grid>
    </>
  );
}
