import type {Customer} from '@dueback/domain/api/customers';
import {type ReactElement, useState} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListDetailLayout} from '../../components/ListDetailLayout';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {Column, Row} from '../../components/Stack';
import {useIsAdmin} from '../../hooks/sessionHooks';
import {useResponsive} from '../../hooks/useResponsive';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {CustomerDetail} from './components/CustomerDetail';
import {
  CUSTOMER_SEARCH_PLACEHOLDER,
  CustomerList,
} from './components/CustomerList';
import {NewCustomerSheet} from './components/NewCustomerSheet';

export function CustomersScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const {isWide} = useResponsive();
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isFormOpen, setIsFormOpen] = useState(false);

  function showCustomer({id}: Customer): void {
    setIsFormOpen(false);
    if (isWide) {
      setSelectedId(id);
    } else {
      navigation.navigate('CustomerDetail', {customerId: id});
    }
  }

  return (
    <Screen>
      <ListDetailLayout
        list={
          <>
            <Row gap="sm">
              <Column flex={1}>
                <SearchField
                  placeholder={CUSTOMER_SEARCH_PLACEHOLDER}
                  value={search}
                  onChangeText={setSearch}
                />
              </Column>
              {isAdmin && (
                <IconButton
                  icon="cloud-upload-outline"
                  label="Import customers"
                  color="accentText"
                  onPress={() =>
                    navigation.navigate('Import', {resource: 'customers'})
                  }
                />
              )}
            </Row>
            <CustomerList
              search={search}
              selectedId={isWide ? selectedId : null}
              addButton={{
                label: 'Add customer',
                onPress: () => setIsFormOpen(true),
              }}
              onSelect={showCustomer}
            />
          </>
        }
        detail={
          selectedId ? (
            <CustomerDetail
              key={selectedId}
              customerId={selectedId}
              onErased={() => setSelectedId(null)}
            />
          ) : (
            <EmptyState
              icon="person-outline"
              title="Select a customer"
              message="Their contact details, balance and rentals appear here."
            />
          )
        }
      />
      {isFormOpen && (
        <NewCustomerSheet
          search={search}
          onSelect={showCustomer}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </Screen>
  );
}
