import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { IconName } from '@/design/icons';
import { spaceTokens } from '@/design/tokens';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const text = value || placeholder;
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[fieldStyles.box, !!fieldProps.error && fieldStyles.invalid]}
      >
        <AppText variant="input" color={value ? 'text' : 'neutral'} style={styles.value}>
          {text}
        </AppText>
        <Icon name={icon} size={19} color="neutral" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spaceTokens.sm } });
