import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceTile } from '@/components/common/ChoiceTile';
import { Column } from '@/components/common/Column';
import { ChipField } from '@/components/common/form/ChipField';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { OptionalFields } from '@/components/common/form/OptionalFields';
import { TextField } from '@/components/common/form/TextField';
import { Grid } from '@/components/common/Grid';
import { Row } from '@/components/common/Row';
import { OwnerField } from '@/components/owners/OwnerField';
import { WeightField } from '@/components/weights/WeightField';
import { SpeciesFace } from '@/design/artwork/SpeciesFace';
import { SEXES, SPECIES, type Species } from '@/domain/entities';
import { BirthFields } from './BirthFields';
import { BreedField } from './BreedField';
import { PhotoField } from './PhotoField';
import type { PetEditorForm } from './usePetEditorForm';

interface PetFieldsProps {
  form: PetEditorForm;
  petId?: string;
}

export function PetFields({ form, petId = '' }: PetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, getValues } = form;
  const species = useWatch({ control, name: 'species' });

  function selectSpecies(nextSpecies: Species): void {
    if (nextSpecies === species) return;
    setValue('species', nextSpecies, { shouldDirty: true });
    setValue('breed', '', { shouldDirty: true });
  }

  return (
    <>
      <Row gap="md" align="flex-start">
        <Controller
          control={control}
          name="photo"
          render={({ field }) => (
            <PhotoField petId={petId} value={field.value} onChange={field.onChange} />
          )}
        />
        <Column fill>
          <TextField
            control={control}
            name="name"
            label={t('common.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Column>
      </Row>
      <FieldFrame label={t('pets.fields.species')}>
        <Grid minCellWidth={44}>
          {SPECIES.map((option) => (
            <ChoiceTile
              key={option}
              role="radio"
              label={t(`pets.species.${option}`)}
              isSelected={option === species}
              onPress={() => selectSpecies(option)}
            >
              <SpeciesFace species={option} size={46} hasBackground={false} />
            </ChoiceTile>
          ))}
        </Grid>
      </FieldFrame>
      <Controller
        control={control}
        name="ownerId"
        render={({ field, fieldState }) => (
          <OwnerField
            ownerId={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {species === 'other' ? (
        <TextField
          control={control}
          name="breed"
          label={t('pets.form.otherBreed')}
          placeholder={t('pets.form.otherBreedExample')}
        />
      ) : (
        <Controller
          control={control}
          name="breed"
          render={({ field, fieldState }) => (
            <BreedField
              species={species}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <ChipField
        control={control}
        name="sex"
        label={t('pets.fields.sex')}
        values={SEXES}
        getLabel={(sex) => t(`pets.sexes.${sex}`)}
      />
      <Grid minCellWidth={130} gap="md">
        <BirthFields form={form} />
        <WeightField control={control} name="weightKg" />
      </Grid>
      <OptionalFields
        label={t('pets.form.moreFields')}
        isInitiallyOpen={getValues(['warningNote', 'microchip', 'notes']).some(Boolean)}
      >
        <TextField
          control={control}
          name="warningNote"
          label={t('pets.fields.warningNote')}
          placeholder={t('pets.form.warningExample')}
          caption={t('pets.form.warningCaption')}
        />
        <TextField
          control={control}
          name="microchip"
          label={t('pets.fields.microchip')}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
        <TextField control={control} name="notes" label={t('common.notes')} multiline />
      </OptionalFields>
    </>
  );
}
