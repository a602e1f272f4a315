import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TimePicker } from '@/components/common/TimePicker';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldBinding } from './fieldBinding';
import { SelectField } from './SelectField';

interface TimeInputProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string;
}

export function TimeInput<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: TimeInputProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const picker = useDisclosure();

  return (
    <>
      <SelectField
        label={label}
        error={fieldState.error?.message}
        value={field.value}
        placeholder=""
        icon="time-outline"
        onPress={picker.open}
      />
      {picker.isOpen && (
        <TimePicker
          title={label}
          time={field.value}
          onSelect={field.onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
