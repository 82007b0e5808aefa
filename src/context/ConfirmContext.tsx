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
  const [pendingConfirmation, setPendingConfirmation] =
    useState<PendingConfirmation | null>(null);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const confirm = useCallback<Confirm>(
    options =>
      new Promise(resolve => setPendingConfirmation({options, resolve})),
    [],
  );

  // A question that is replaced, or outlived by its session, counts as declined.
  useEffect(
    () => () => pendingConfirmation?.resolve(false),
    [pendingConfirmation],
  );
  useEffect(() => () => setPendingConfirmation(null), [isSignedIn]);

  function handleAnswer(isConfirmed: boolean): void {
    pendingConfirmation?.resolve(isConfirmed);
    setPendingConfirmation(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pendingConfirmation && (
        <ConfirmDialog
          {...pendingConfirmation.options}
          onAnswer={handleAnswer}
        />
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
