import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/common/DeleteButton';
import { DateInput } from '@/components/common/form/DateInput';
import { FormSheet } from '@/components/common/form/FormSheet';
import { Grid } from '@/components/common/Grid';
import { showToast } from '@/components/common/showToast';
import type { WeightMeasurement } from '@/domain/entities';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/useClock';
import { useDeleteWeight, useSaveWeight } from '@/hooks/weights';
import { formatDecimalInput } from '@/i18n/numberFormats';
import { buildWeightSchema } from '@/validation/weightSchema';
import { WeightField } from './WeightField';

interface WeightSheetProps {
  petId: string;
  /** Empty for a new measurement. */
  measurement: Partial<WeightMeasurement>;
  onClose: () => void;
}

export function WeightSheet({ petId, measurement, onClose }: WeightSheetProps): ReactElement {
  const { t } = useTranslation();
  const { region } = useSettings();
  const today = useToday();
  const saveWeight = useSaveWeight();
  const deleteWeight = useDeleteWeight();
  const { id } = measurement;
  const form = useForm({
    resolver: zodResolver(buildWeightSchema(today)),
    defaultValues: {
      weightKg: formatDecimalInput(measurement.weightKg, region),
      measuredOn: measurement.measuredOn ?? today,
    },
  });

  function closeWithToast(message: string): void {
    onClose();
    showToast(message);
  }

  return (
    <FormSheet
      title={t(id ? 'weights.edit' : 'weights.add')}
      submitLabel={t('weights.save')}
      form={form}
      onSubmit={(fields) => saveWeight({ ...measurement, ...fields, petId })}
      onSaved={() => closeWithToast(t('weights.saved'))}
      onClose={onClose}
    >
      <Grid minCellWidth={130} gap="md">
        <WeightField control={form.control} name="weightKg" autoFocus={!id} />
        <DateInput
          control={form.control}
          name="measuredOn"
          label={t('common.date')}
          maximumDate={today}
        />
      </Grid>
      {!!id && (
        <DeleteButton
          label={t('weights.delete')}
          message={t('common.irreversible')}
          onDelete={() => deleteWeight(id)}
          onDeleted={() => closeWithToast(t('weights.deleted'))}
        />
      )}
    </FormSheet>
  );
}
