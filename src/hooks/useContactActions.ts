import {buildPhoneUrl} from '@dueback/domain/customers/phoneNumbers';
import {Linking} from 'react-native';

import {useToast} from '../context/ToastContext';

interface ContactActions {
  callPhone(phone: string): void;
  composeEmail(email: string): void;
}

export function useContactActions(): ContactActions {
  const toast = useToast();

  function openUrl(url: string, failureMessage: string): void {
    Linking.openURL(url).catch(() => toast.showInfo(failureMessage));
  }

  return {
    callPhone: phone =>
      openUrl(
        buildPhoneUrl(phone),
        `This device cannot make calls. Dial ${phone}.`,
      ),
    composeEmail: email =>
      openUrl(`mailto:${email}`, 'This device has no mail app.'),
  };
}
