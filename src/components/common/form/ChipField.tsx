import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Row } from '@/components/common/Row';
import type { FieldBinding } from './fieldBinding';
import { FieldFrame } from './FieldFrame';

interface ChipFieldProps<Values extends FieldValues, Output, Value> extends FieldBinding<
  Values,
  Output
> {
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
}

/** Selects exactly one of `values`. */
export function ChipField<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  label,
  values,
  getLabel,
}: ChipFieldProps<Values, Output, Value>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <FieldFrame label={label}>
      <Row wrap role="radiogroup">
        {values.map((value) => (
          <ChoiceChip
            key={value}
            label={getLabel(value)}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
