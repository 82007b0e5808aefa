import {useConfirm} from '../context/ConfirmContext';
import {useToast} from '../context/ToastContext';
import {type AsyncAction, useAsyncAction} from './useAsyncAction';

export type DeleteAction = AsyncAction<
  [resource: {id: string; name: string}, onDeleted?: () => void]
>;

/** Asks before calling `deleteResource`. `consequenceMessage` tells the user what the deletion does. */
export function useDeleteAction(
  deleteResource: (id: string) => {unwrap(): Promise<unknown>},
  consequenceMessage: string,
): DeleteAction {
  const confirm = useConfirm();
  const toast = useToast();
  return useAsyncAction(
    async ({id, name}: {id: string; name: string}, onDeleted?: () => void) => {
      const isConfirmed = await confirm({
        title: `Delete ${name}?`,
        message: consequenceMessage,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteResource(id).unwrap();
        toast.showSuccess(`${name} is no longer in use`);
        onDeleted?.();
      }
    },
  );
}
