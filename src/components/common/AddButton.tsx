import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colorTokens, shadowTokens, sizeTokens, spaceTokens } from '@/design/tokens';
import { useToastStore } from '@/stores/toastStore';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** The floating "+". It rises above a toast, which would otherwise cover it. */
export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const offset = useToastStore(({ isVisible, height }) =>
    isVisible ? height + spaceTokens.xl : 0,
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-offset, { duration: 160 }) }],
  }));

  return (
    <Animated.View style={[styles.position, positionStyle]}>
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <Icon name="add" size={30} color="surface" />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', right: spaceTokens.lg, bottom: spaceTokens.lg },
  button: {
    width: sizeTokens.addButton,
    height: sizeTokens.addButton,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colorTokens.primary,
    boxShadow: shadowTokens.raised,
  },
});
