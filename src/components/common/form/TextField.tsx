import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { colorTokens } from '@/design/tokens';
import type { FieldBinding } from './fieldBinding';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, Omit<FieldProps, 'error'>, TextInputProps {
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  action,
  caption,
  unit,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} action={action} caption={caption} error={fieldState.error?.message}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          fieldState.invalid && fieldStyles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colorTokens.neutral}
          {...inputProps}
          value={field.value}
          onChangeText={(text) => {
            field.onChange(text);
            inputProps.onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline, inputProps.style]}
        />
        {!!unit && <AppText variant="caption">{unit}</AppText>}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, maxHeight: 220, textAlignVertical: 'top' },
});
