import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useToastStore } from '@/stores/toastStore';
import { ToastMessage } from './ToastMessage';

/** Clears the tab bar and a form's Save button. */
const BOTTOM_BAR_CLEARANCE = 86;
const TWO_LINE_BUTTON_CLEARANCE = 136;

const toastConfig: ToastConfig = {
  // A hidden toast stays mounted off screen, where a screen reader would still reach its actions.
  message: ({ text1, props, isVisible }) =>
    isVisible && <ToastMessage message={text1} {...props} />,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const clearance = useHasLargeText() ? TWO_LINE_BUTTON_CLEARANCE : BOTTOM_BAR_CLEARANCE;
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={bottom + clearance}
      onShow={() => useToastStore.setState({ isVisible: true })}
      onHide={() => useToastStore.setState({ isVisible: false })}
    />
  );
}
