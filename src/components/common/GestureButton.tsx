import type { ReactElement } from 'react';
import { RectButton, type RectButtonProps } from 'react-native-gesture-handler';

interface GestureButtonProps extends Omit<RectButtonProps, 'onPress'> {
  label: string;
  onPress: () => void;
}

/** For use inside a swipeable area, where a swipe would also press a `Touchable`. */
export function GestureButton({
  label,
  role = 'button',
  onPress,
  ...buttonProps
}: GestureButtonProps): ReactElement {
  return (
    <RectButton
      {...buttonProps}
      accessible
      role={role}
      accessibilityLabel={label}
      onPress={() => onPress()}
    />
  );
}
