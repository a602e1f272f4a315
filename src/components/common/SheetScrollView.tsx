import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { spaceTokens } from '@/design/tokens';
import { FormBody } from './form/FormBody';

interface SheetScrollViewProps {
  /** Set by a form, which scrolls to its first invalid field after each submission. */
  submitCount?: number;
  children: ReactNode;
}

export function SheetScrollView({ submitCount = 0, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const visibleHeightRef = useRef(0);

  /** The keyboard shrinks the sheet after a field takes the focus, and iOS does not scroll to it. */
  function revealFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top + height + spaceTokens.lg - visibleHeightRef.current),
          animated: false,
        });
      },
    );
  }

  function handleLayout(event: LayoutChangeEvent): void {
    visibleHeightRef.current = event.nativeEvent.layout.height;
    revealFocusedInput();
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={handleLayout}>
      <View ref={contentRef} collapsable={false}>
        <FormBody scrollViewRef={scrollViewRef} submitCount={submitCount} style={styles.content}>
          {children}
        </FormBody>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spaceTokens.lg,
    paddingHorizontal: spaceTokens.lg,
    paddingVertical: spaceTokens.md,
  },
});
