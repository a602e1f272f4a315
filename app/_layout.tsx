import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ToastHost } from '@/components/common/ToastHost';
import { AppEffects } from '@/components/navigation/AppEffects';
import { ScreenHost } from '@/components/navigation/ScreenHost';
import { colorTokens } from '@/design/tokens';
import { useSettings } from '@/hooks/settings';

/** A deep link opens its screen above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };

const SCREEN_OPTIONS = {
  headerShown: false,
  // On iOS 26 a swipe anywhere would go back, which competes with the week strip.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colorTokens.background },
};

export default function RootNavigator(): ReactElement {
  const { hasCompletedOnboarding } = useSettings();

  return (
    <>
      <Stack
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <ScreenHost>{children}</ScreenHost>}
      >
        <Stack.Protected guard={hasCompletedOnboarding}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedOnboarding}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <AppEffects />
      <ToastHost />
    </>
  );
}
