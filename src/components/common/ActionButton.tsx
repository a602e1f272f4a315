import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { IconName } from '@/design/icons';
import {
  colorTokens,
  getSoftColor,
  radiusTokens,
  sizeTokens,
  spaceTokens,
  type Tone,
} from '@/design/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'soft' | 'text';
  tone?: Tone;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function ActionButton({
  label,
  onPress,
  variant = 'solid',
  tone = 'primary',
  icon,
  isLoading,
  isDisabled,
}: ActionButtonProps): ReactElement {
  const contentColor = variant === 'solid' ? 'surface' : tone;
  const backgroundColor = { solid: colorTokens[tone], soft: getSoftColor(tone), text: undefined }[
    variant
  ];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, variant === 'text' && styles.textButton, { backgroundColor }]}
    >
      {isLoading && <ActivityIndicator size={18} color={colorTokens[contentColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <AppText variant="rowTitle" color={contentColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizeTokens.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaceTokens.sm,
    paddingHorizontal: spaceTokens.md,
    paddingVertical: spaceTokens.sm,
    borderRadius: radiusTokens.button,
  },
  textButton: { minHeight: sizeTokens.touchTarget },
});
