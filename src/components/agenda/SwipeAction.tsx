import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { GestureButton } from '@/components/common/GestureButton';
import { Icon } from '@/components/common/Icon';
import type { Appearance } from '@/design/icons';
import { colorTokens, spaceTokens } from '@/design/tokens';

export interface SwipeActionProps extends Appearance {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function SwipeAction({
  label,
  icon,
  tone,
  isDisabled,
  onPress,
}: SwipeActionProps): ReactElement {
  return (
    <GestureButton
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={{ backgroundColor: colorTokens[isDisabled ? 'neutral' : tone] }}
      contentStyle={styles.action}
    >
      <Icon name={icon} size={24} color="surface" />
      <AppText variant="tab" color="surface" maxFontSizeMultiplier={1} isCentered>
        {label}
      </AppText>
    </GestureButton>
  );
}

const styles = StyleSheet.create({
  action: { width: 68, alignItems: 'center', justifyContent: 'center', gap: spaceTokens.xs },
});
