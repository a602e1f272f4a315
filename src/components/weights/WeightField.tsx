import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldBinding } from '@/components/common/form/fieldBinding';
import { TextField } from '@/components/common/form/TextField';

interface WeightFieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  autoFocus?: boolean;
}

export function WeightField<Values extends FieldValues, Output>(
  fieldProps: WeightFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      label={t('pets.fields.weight')}
      unit={t('units.kg')}
      inputMode="decimal"
    />
  );
}
