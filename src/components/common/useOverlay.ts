import { createContext, use, useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

interface OverlayStack {
  /** The open sheets and dialogs of one screen, from bottom to top. */
  overlayIds: string[];
  setOverlayIds: (update: (overlayIds: string[]) => string[]) => void;
  isScreenFocused: boolean;
}

export const OverlayStackContext = createContext<OverlayStack>({
  overlayIds: [],
  setOverlayIds: () => undefined,
  isScreenFocused: true,
});

/** Registers a sheet or a dialog with its screen, and dismisses what would cover it. */
export function useOverlay(): { isCovered: boolean; isScreenFocused: boolean } {
  const id = useId();
  const { overlayIds, setOverlayIds, isScreenFocused } = use(OverlayStackContext);

  useEffect(() => {
    Keyboard.dismiss();
    Toast.hide();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return { isCovered: overlayIds.slice(0, -1).includes(id), isScreenFocused };
}
