import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface LeaveConfirmation {
  /** An attempt to leave awaits the user's answer. */
  isConfirming: boolean;
  cancelLeaving: () => void;
  /** Completes the pending attempt, or goes back, without asking. */
  leaveScreen: () => void;
}

/** Intercepts the header button, Android Back and the iOS swipe while `hasUnsavedChanges`. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  function leaveScreen(): void {
    // A slow save can finish after the user has left.
    if (!navigation.isFocused()) {
      return;
    }
    isLeavingRef.current = true;
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    } else {
      navigation.goBack();
    }
  }

  return {
    isConfirming: pendingAction !== null,
    cancelLeaving: () => setPendingAction(null),
    leaveScreen,
  };
}
