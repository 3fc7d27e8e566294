import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from './useConfirmation';

/** Asks before any back action, gesture or button discards unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const { askConfirmation, dialog } = useConfirmation(navigation.dispatch);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isSaved.current) navigation.dispatch(action);
    else askConfirmation(action);
  });

  function leaveAfterSave() {
    isSaved.current = true;
    navigation.goBack();
  }

  return { leaveDialog: dialog, leaveAfterSave };
}
