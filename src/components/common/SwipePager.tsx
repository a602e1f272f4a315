import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

interface SwipePagerProps {
  /** Receives 1 for the next page and -1 for the previous one. */
  onSwipe: (pageOffset: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 14;
const SWIPE_DISTANCE = 48;
const FADE_DISTANCE = 240;

/** Follows a horizontal drag. The parent replaces the children when `onSwipe` fires. */
export function SwipePager({ onSwipe, style, children }: SwipePagerProps): ReactElement {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() / 2 }],
  }));

  const panGesture = Gesture.Pan()
    .withTestId('swipePager')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      const isSwipe = Math.abs(translationX) >= SWIPE_DISTANCE;
      if (isSwipe) onSwipe(translationX < 0 ? 1 : -1);
      // A new page enters from the opposite side.
      offset.set(
        withSequence(
          withTiming(isSwipe ? -translationX : translationX, { duration: 0 }),
          withTiming(0, { duration: 180 }),
        ),
      );
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
