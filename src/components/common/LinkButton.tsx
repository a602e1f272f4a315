import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/design/icons';
import { sizeTokens, spaceTokens, type ColorName } from '@/design/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  /** Sits beside a label: small text, and a touch target that does not make the line taller. */
  isInline?: boolean;
  /** False keeps a parent's drag gesture from cancelling the press. */
  cancelable?: boolean;
}

export function LinkButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isInline,
  cancelable,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      cancelable={cancelable}
      style={[styles.link, isInline && styles.inline]}
    >
      {icon && <Icon name={icon} size={isInline ? 15 : 18} color={color} />}
      <AppText variant={isInline ? 'label' : 'emphasis'} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizeTokens.touchTarget,
    minWidth: sizeTokens.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaceTokens.xs,
  },
  inline: { paddingVertical: 13, marginVertical: -13, justifyContent: 'flex-end' },
});
