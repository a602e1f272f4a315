import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/common/form/TextField';
import { Grid } from '@/components/common/Grid';
import { LinkButton } from '@/components/common/LinkButton';
import { MAX_MEDICATION_COUNT } from '@/config/inputLimits';
import { EMPTY_MEDICATION, type PrescriptionValues } from '@/validation/treatmentSchema';

/** The medications of the enclosing treatment or template form. */
export function MedicationFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PrescriptionValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'medications' });
  const hasSeveral = fields.length > 1;

  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <TextField
            control={control}
            name={`medications.${index}.name`}
            label={
              hasSeveral
                ? t('treatments.fields.numberedMedication', { number: index + 1 })
                : t('treatments.fields.medication')
            }
            action={
              hasSeveral
                ? { label: t('common.remove'), color: 'danger', onPress: () => remove(index) }
                : undefined
            }
            autoCorrect={false}
          />
          <Grid minCellWidth={90}>
            <TextField
              control={control}
              name={`medications.${index}.dose`}
              label={t('treatments.fields.dose')}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <TextField
              control={control}
              name={`medications.${index}.frequencyHours`}
              label={t('treatments.fields.frequency')}
              unit={t('units.hour')}
              inputMode="numeric"
            />
            <TextField
              control={control}
              name={`medications.${index}.durationDays`}
              label={t('treatments.fields.duration')}
              unit={t('units.dayUnit')}
              inputMode="numeric"
            />
          </Grid>
        </Card>
      ))}
      {fields.length < MAX_MEDICATION_COUNT && (
        <LinkButton
          icon="add"
          label={t('treatments.addMedication')}
          onPress={() => append(EMPTY_MEDICATION)}
        />
      )}
    </>
  );
}
