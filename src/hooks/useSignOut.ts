import {useConfirm} from '../context/ConfirmContext';
import {signOut} from '../services/authApi';
import {useAppDispatch} from './storeHooks';

/** Returns a handler that signs out after a confirmation. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'Open carts on this device will be cleared.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };
}
