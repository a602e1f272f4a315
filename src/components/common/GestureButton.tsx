import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';

interface GestureButtonProps {
  label: string;
  /** Set for one option of a group. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  /** Holds the background, which the press feedback is drawn over. */
  style: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** For use inside a swipeable area, where a swipe would also press a `Touchable`. */
export function GestureButton({
  label,
  isSelected,
  isDisabled,
  onPress,
  style,
  contentStyle,
  children,
}: GestureButtonProps): ReactElement {
  return (
    <RectButton
      // A native component, which does not translate `role` and `aria-*` as `View` does.
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityState={{ selected: isSelected, disabled: isDisabled }}
      enabled={!isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </RectButton>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
