import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';

import {ConfirmDialog, type ConfirmOptions} from '../components/ConfirmDialog';
import {selectIsSignedIn} from '../features/sessionSlice';
import {useAppSelector} from '../hooks/storeHooks';
import {useRequiredContext} from './useRequiredContext';

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface PendingConfirmation {
  options: ConfirmOptions;
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({children}: PropsWithChildren): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setPending({options, resolve})),
    [],
  );

  // A question that is replaced, or outlived by its session, counts as declined.
  useEffect(() => () => pending?.resolve(false), [pending]);
  useEffect(() => () => setPending(null), [isSignedIn]);

  function handleAnswer(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <ConfirmDialog {...pending.options} onAnswer={handleAnswer} />
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
