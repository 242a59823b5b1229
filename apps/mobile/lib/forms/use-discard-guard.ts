import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardPrompt {
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

interface DiscardGuard {
  /** The props for `DiscardSheet`. */
  discardPrompt: DiscardPrompt;
  /** Turns the guard off. Call it after a save or a deletion, before navigating away. */
  allowLeave: () => void;
}

/** While `isDirty`, holds back every way of leaving the screen until the user has confirmed it. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  // The navigator marks an action that it has held back, and lets it pass when dispatched again.
  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    discardPrompt: {
      visible: pendingAction !== null,
      onConfirm: () => {
        setPendingAction(null);
        if (pendingAction) navigation.dispatch(pendingAction);
      },
      onClose: () => setPendingAction(null),
    },
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
