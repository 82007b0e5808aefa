import {type DeleteAction, useDeleteAction} from '../../hooks/useDeleteAction';
import {useDeleteItemMutation} from '../../services/catalogueAdminApi';

export function useDeleteItem(): DeleteAction {
  const [deleteItem] = useDeleteItemMutation();
  return useDeleteAction(
    deleteItem,
    'If it is on an order, it is deactivated instead, and you can restore it later.',
  );
}
