import {useNavigation, usePreventRemove} from '@react-navigation/native';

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

/** Asks before the user leaves a stack screen while `hasUnsavedChanges`. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
