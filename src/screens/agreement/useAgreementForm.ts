import {type Signer, signerSchema} from '@dueback/domain/api/documents';
import type {Order} from '@dueback/domain/api/orders';
import {hasCurrentAgreement} from '@dueback/domain/orders/handover';
import {useEffect, useState} from 'react';

import {type ApiForm, useApiForm} from '../../components/form/useApiForm';
import {useUnsavedChangesGuard} from '../../components/form/useDiscardConfirmation';
import {useToast} from '../../context/ToastContext';
import {type AsyncAction, useAsyncAction} from '../../hooks/useAsyncAction';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useSignAgreementMutation} from '../../services/documentsApi';
import {useHandOverOrderMutation} from '../../services/orderActionsApi';
import {getErrorMessage} from '../../services/requestError';

export interface AgreementForm {
  form: ApiForm<Signer>;
  isSignatureRequired: boolean;
  /** Whether a signature was cleared because the order or the terms changed. */
  isSignatureInvalidated: boolean;
  handover: AsyncAction<[]>;
  handoverErrorMessage: string | null;
}

/** Stores the signature, then hands the order over. A failed handover can be retried without signing again. */
export function useAgreementForm(
  order: Order,
  terms: string | null,
): AgreementForm {
  const navigation = useAppNavigation();
  const toast = useToast();
  const [signAgreement] = useSignAgreementMutation();
  const [handOverOrder] = useHandOverOrderMutation();
  const [handoverErrorMessage, setHandoverErrorMessage] = useState<
    string | null
  >(null);
  const [isSignatureInvalidated, setIsSignatureInvalidated] = useState(false);
  const isSignatureRequired = terms !== null && !hasCurrentAgreement(order);

  const form: ApiForm<Signer> = useApiForm({
    schema: signerSchema,
    defaultValues: {signerName: order.customer?.name ?? '', signature: []},
    async onSubmit(signer) {
      setIsSignatureInvalidated(false);
      await signAgreement({
        orderId: order.id,
        version: order.version,
        terms: terms ?? '',
        ...signer,
      }).unwrap();
      await handover.run();
    },
  });
  const guard = useUnsavedChangesGuard(form.isDirty && isSignatureRequired);
  const handover = useAsyncAction(
    async () => {
      setHandoverErrorMessage(null);
      await handOverOrder({
        orderId: order.id,
        orderVersion: order.version,
      }).unwrap();
      toast.showSuccess(`Order #${order.number} checked out`);
      guard.disable();
      navigation.goBack();
    },
    error => setHandoverErrorMessage(getErrorMessage(error)),
  );

  // A signature applies only to the order and the terms that were on screen while it was drawn.
  const {getValues, setValue} = form;
  useEffect(() => {
    if (getValues('signature').length > 0) {
      setValue('signature', [], {shouldDirty: true});
      setIsSignatureInvalidated(true);
    }
  }, [order.version, terms, getValues, setValue]);

  return {
    form,
    isSignatureRequired,
    isSignatureInvalidated,
    handover,
    handoverErrorMessage,
  };
}
