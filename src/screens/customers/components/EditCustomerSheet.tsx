import {
  createCustomerSchema,
  type Customer,
} from '@dueback/domain/api/customers';
import {type ReactElement, useState} from 'react';

import {FormSheet} from '../../../components/form/FormSheet';
import {pickChangedFields} from '../../../components/form/pickChangedFields';
import {useApiForm} from '../../../components/form/useApiForm';
import {useToast} from '../../../context/ToastContext';
import {useUpdateCustomerMutation} from '../../../services/customersApi';
import {CustomerFields} from './CustomerFields';

interface EditCustomerSheetProps {
  customer: Customer;
  onClose(): void;
}

export function EditCustomerSheet({
  customer,
  onClose,
}: EditCustomerSheetProps): ReactElement {
  const toast = useToast();
  const [updateCustomer] = useUpdateCustomerMutation();
  const [initialCustomer] = useState(customer);
  const form = useApiForm({
    schema: createCustomerSchema,
    defaultValues: {
      name: customer.name,
      email: customer.email ?? '',
      phone: customer.phone ?? '',
      notes: customer.notes ?? '',
    },
    async onSubmit(values) {
      const changes = pickChangedFields(values, initialCustomer);
      await updateCustomer({id: customer.id, ...changes}).unwrap();
      toast.showSuccess('Customer saved');
      onClose();
    },
  });
  return (
    <FormSheet title="Edit customer" form={form} onClose={onClose}>
      <CustomerFields form={form} />
    </FormSheet>
  );
}
