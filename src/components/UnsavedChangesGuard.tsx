import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Leaves the screen without asking. */
  isSaved: boolean;
}

/** Asks before the back button, a swipe or a notification takes a form's edits away. */
export function UnsavedChangesGuard({ hasChanges, isSaved }: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Going back from the save handler would run before the guard above is lifted.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
