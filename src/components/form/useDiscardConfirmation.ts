import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useConfirm} from '../../context/ConfirmContext';

/** Returns a function that asks whether typed text may be discarded. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

interface UnsavedChangesGuard {
  /** Call after a save, before navigating away. */
  disable(): void;
}

/** Asks before the user leaves a stack screen while `hasUnsavedChanges`. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabledRef = useRef(false);
  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return {
    disable() {
      isDisabledRef.current = true;
    },
  };
}
