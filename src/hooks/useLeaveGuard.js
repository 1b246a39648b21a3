import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardDialog } from '@/common';

/**
 * Asks before a screen with unsaved changes is left. Render `discardDialog`, and call
 * `allowLeaving` before navigating away after a save. `dialogProps` replace the dialog's texts.
 */
export function useLeaveGuard(hasUnsavedChanges, dialogProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    discardDialog: blockedAction && (
      <DiscardDialog
        {...dialogProps}
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
