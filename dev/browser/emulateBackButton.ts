import { BackHandler } from 'react-native';

type BackPressListener = Parameters<typeof BackHandler.addEventListener>[1];

/** A browser has no hardware back button, so Escape stands in for Android's. */
export function emulateBackButton(): void {
  const listeners = new Set<BackPressListener>();

  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  document.addEventListener(
    'keydown',
    ({ key, timeStamp }) => {
      if (key !== 'Escape') return;
      // As on Android, the last listener runs first, and one that returns true consumes the event.
      [...listeners]
        .reverse()
        .some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
    },
    { capture: true },
  );
}
