import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { ActionButton } from '@/components/common/ActionButton';
import { BottomSheet } from '@/components/common/BottomSheet';
import { TextField } from '@/components/common/form/TextField';
import type { DateTimePickerProps } from '@/dependencies/dateTimePicker';
import {
  getDatePart,
  getTimePart,
  joinDateAndTime,
  parseLocalDate,
  toLocalDateTime,
} from '@/domain/dates';
import { t } from '@/i18n';
import { timeSchema } from '@/validation/appointmentSchema';

const FORMATS = {
  date: { label: 'AAAA-MM-DD', schema: z.object({ text: z.string().date('Fecha no válida') }) },
  time: { label: 'HH:MM', schema: z.object({ text: timeSchema }) },
};

/** Stands in for the system picker in the browser and in Jest. */
export function TextDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const dateTime = toLocalDateTime(value);
  const { label, schema } = FORMATS[mode];
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: mode === 'date' ? getDatePart(dateTime) : getTimePart(dateTime) },
  });
  const confirm = form.handleSubmit(({ text }) =>
    onConfirm(
      parseLocalDate(mode === 'date' ? text : joinDateAndTime(getDatePart(dateTime), text)),
    ),
  );

  return (
    <BottomSheet
      title={title}
      onClose={onDismiss}
      footer={<ActionButton label={t('common.accept')} onPress={confirm} />}
    >
      <TextField
        control={form.control}
        name="text"
        label={label}
        autoFocus
        onSubmitEditing={() => confirm()}
      />
    </BottomSheet>
  );
}
