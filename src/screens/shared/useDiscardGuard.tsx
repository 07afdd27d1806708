import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';

interface DiscardGuard {
  /** The form renders this. */
  discardDialog: ReactNode;
  /** Closes the route without the question, for use after a save. */
  closeForm: () => void;
}

/** Asks before any navigation removes a form that `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isClosingRef.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  return {
    discardDialog: blockedAction && (
      <ConfirmDialog
        title="Discard changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    closeForm: () => {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      navigation.goBack();
    },
  };
}
