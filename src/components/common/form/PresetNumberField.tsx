import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Column } from '@/components/common/Column';
import { Row } from '@/components/common/Row';
import type { FieldBinding } from './fieldBinding';
import { FieldFrame } from './FieldFrame';
import { TextField } from './TextField';

interface PresetNumberFieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  label: string;
  presets: readonly number[];
  getPresetLabel: (preset: number) => string;
  /** The label and unit of the text field for any other number. */
  customLabel: string;
  unit: string;
}

/** Chips for the usual numbers and a text field for any other. The form value is a string. */
export function PresetNumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  presets,
  getPresetLabel,
  customLabel,
  unit,
}: PresetNumberFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  // Keeps the text field open while its value passes through a preset, as 30 does before 300.
  const [isTyping, setIsTyping] = useState(false);
  const isCustom = isTyping || !presets.some((preset) => String(preset) === field.value);

  function selectPreset(preset: number): void {
    setIsTyping(false);
    field.onChange(String(preset));
  }

  return (
    <Column gap="md">
      <FieldFrame label={label}>
        <Row wrap role="radiogroup">
          {presets.map((preset) => (
            <ChoiceChip
              key={preset}
              label={getPresetLabel(preset)}
              isSelected={!isCustom && String(preset) === field.value}
              onPress={() => selectPreset(preset)}
            />
          ))}
          <ChoiceChip
            label={t('common.other')}
            isSelected={isCustom}
            onPress={() => setIsTyping(true)}
          />
        </Row>
      </FieldFrame>
      {isCustom && (
        <TextField
          control={control}
          name={name}
          label={customLabel}
          unit={unit}
          inputMode="numeric"
          autoFocus={isTyping}
          selectTextOnFocus
          onChangeText={() => setIsTyping(true)}
        />
      )}
    </Column>
  );
}
