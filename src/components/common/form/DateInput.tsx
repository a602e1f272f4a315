import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DatePicker } from '@/components/common/DatePicker';
import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatFieldDate } from '@/i18n/dateFormats';
import type { FieldBinding } from './fieldBinding';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface DateInputProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, Omit<FieldProps, 'error'> {
  maximumDate?: LocalDate;
}

export function DateInput<Values extends FieldValues, Output>({
  control,
  name,
  maximumDate,
  ...fieldProps
}: DateInputProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const today = useToday();
  const picker = useDisclosure();

  return (
    <>
      <SelectField
        {...fieldProps}
        error={fieldState.error?.message}
        value={field.value && formatFieldDate(field.value, today)}
        placeholder={t('common.chooseDate')}
        icon="calendar-outline"
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title={fieldProps.label}
          date={field.value || today}
          maximumDate={maximumDate}
          onSelect={field.onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
