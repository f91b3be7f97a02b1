import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '@/context/DialogContext';

/** Asks before a form with changes is left. Returns the way out for a form whose work is done. */
export function useFormExit(hasChanges: boolean): (navigate: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDone = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isDone.current ||
      (await confirm({
        icon: 'arrow-undo',
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirm: 'Discard',
        cancel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (navigate) => {
    // A tap during the closing animation must not close a second screen.
    if (isDone.current) return;
    isDone.current = true;
    navigate();
  };
}
