import {type DeleteAction, useDeleteAction} from '../../hooks/useDeleteAction';
import {useDeleteLocationMutation} from '../../services/locationsApi';

export function useDeleteLocation(): DeleteAction {
  const [deleteLocation] = useDeleteLocationMutation();
  return useDeleteAction(
    deleteLocation,
    'Its unit counts and its own rates are deleted too. If it has orders, it is deactivated instead and keeps everything.',
  );
}
