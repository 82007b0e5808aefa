import {selectIsOffline} from '../features/connectivitySlice';
import {useAppSelector} from './storeHooks';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
