import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/design/icons';
import { colorTokens, radiusTokens, sizeTokens, type ColorName } from '@/design/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName | null;
  isDisabled?: boolean;
}

export function RoundButton({
  label,
  icon,
  onPress,
  color = 'primary',
  background = 'primarySoft',
  isDisabled,
}: RoundButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, background && { backgroundColor: colorTokens[background] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizeTokens.touchTarget,
    height: sizeTokens.touchTarget,
    borderRadius: radiusTokens.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
