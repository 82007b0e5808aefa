import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';

import {Toast, type ToastMessage} from '../components/Toast';
import {getErrorMessage} from '../services/requestError';
import {useRequiredContext} from './useRequiredContext';

const TOAST_DURATION_MS = 3500;
const ERROR_TOAST_DURATION_MS = 8000;

export interface ToastControls {
  showSuccess(text: string): void;
  showInfo(text: string): void;
  /** Takes a message or any thrown value. */
  showError(error: unknown): void;
}

const ToastContext = createContext<ToastControls | null>(null);

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showSuccess: text => setMessage({tone: 'success', text}),
      showInfo: text => setMessage({tone: 'accent', text}),
      showError: error =>
        setMessage({
          tone: 'error',
          text: typeof error === 'string' ? error : getErrorMessage(error),
        }),
    }),
    [],
  );

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => setMessage(null),
      message.tone === 'error' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={controls}>
      {children}
      {message && <Toast key={message.text} message={message} />}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}
