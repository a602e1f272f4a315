import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement, type RefObject } from 'react';
import { DiscardDialog } from './DiscardDialog';

interface LeaveGuardProps {
  isDirty: boolean;
  /** A ref, because a form navigates after saving without waiting for another render. */
  isSavedRef: RefObject<boolean>;
}

/** Asks before the back button or gesture removes a screen that holds unsaved input. */
export function LeaveGuard({ isDirty, isSavedRef }: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
