import type {Customer} from '@dueback/domain/api/customers';
import type {ReactElement} from 'react';

import {IconButton} from '../../../components/IconButton';
import {useConfirm} from '../../../context/ConfirmContext';
import {useToast} from '../../../context/ToastContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useEraseCustomerMutation} from '../../../services/customersApi';

interface EraseCustomerButtonProps {
  customer: Customer;
  onErased(): void;
}

export function EraseCustomerButton({
  customer,
  onErased,
}: EraseCustomerButtonProps): ReactElement {
  const confirm = useConfirm();
  const toast = useToast();
  const [eraseCustomer] = useEraseCustomerMutation();
  const erasure = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Erase ${customer.name}?`,
      message:
        'Their name, contact details, notes and signatures are removed for good. Their orders and payments stay in your records, without a name.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) {
      await eraseCustomer(customer.id).unwrap();
      toast.showSuccess('Personal data erased');
      onErased();
    }
  });
  return (
    <IconButton
      icon="trash-outline"
      label="Erase personal data"
      color="error"
      isDisabled={erasure.isRunning}
      onPress={erasure.run}
    />
  );
}
