import type {Customer} from '@dueback/domain/api/customers';
import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {CUSTOMER_SEARCH_PLACEHOLDER, CustomerList} from './CustomerList';
import {NewCustomerSheet} from './NewCustomerSheet';

interface CustomerPickerSheetProps {
  onSelect(customer: Customer): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

export function CustomerPickerSheet({
  onSelect,
  onClose,
}: CustomerPickerSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const [isFormOpen, setIsFormOpen] = useState(false);

  function selectCustomer(customer: Customer): void {
    onSelect(customer);
    onClose();
  }

  if (isFormOpen) {
    return (
      <NewCustomerSheet
        search={search}
        onSelect={selectCustomer}
        onClose={() => setIsFormOpen(false)}
      />
    );
  }
  return (
    <Sheet
      title="Choose a customer"
      hasFixedHeight
      onClose={onClose}
      footer={
        <Button
          label="New customer"
          icon="person-add-outline"
          variant="tinted"
          onPress={() => setIsFormOpen(true)}
        />
      }>
      <SearchField
        placeholder={CUSTOMER_SEARCH_PLACEHOLDER}
        value={search}
        onChangeText={setSearch}
        autoFocus
      />
      <CustomerList search={search} onSelect={selectCustomer} />
    </Sheet>
  );
}
