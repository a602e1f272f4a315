import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runEffect();
    });
    return () => subscription.remove();
  }, []);
}
