import type {Customer} from '@dueback/domain/api/customers';
import type {ReactElement} from 'react';

import type {AddButtonProps} from '../../../components/AddButton';
import type {EmptyStateProps} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useListCustomersInfiniteQuery} from '../../../services/customersApi';
import {CustomerRow} from './CustomerRow';

export const CUSTOMER_SEARCH_PLACEHOLDER = 'Name, e-mail or phone';

const NO_CUSTOMERS_STATE: EmptyStateProps = {
  icon: 'people-outline',
  title: 'No customers yet',
  message: 'Add a customer to keep their contact details and rental history.',
};
const NO_MATCHES_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No customer found',
  message: 'Check the spelling, or add them as a new customer.',
};

interface CustomerListProps {
  search: string;
  selectedId?: string | null;
  addButton?: AddButtonProps;
  onSelect(customer: Customer): void;
}

export function CustomerList({
  search,
  selectedId,
  addButton,
  onSelect,
}: CustomerListProps): ReactElement {
  const debouncedSearch = useDebouncedValue(search.trim());
  const query = useListCustomersInfiniteQuery({search: debouncedSearch});
  return (
    <PagedList
      query={query}
      addButton={addButton}
      emptyState={debouncedSearch ? NO_MATCHES_STATE : NO_CUSTOMERS_STATE}
      renderItem={customer => (
        <CustomerRow
          customer={customer}
          isSelected={customer.id === selectedId}
          onPress={() => onSelect(customer)}
        />
      )}
    />
  );
}
