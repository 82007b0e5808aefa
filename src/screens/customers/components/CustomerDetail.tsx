import {type ReactElement, useState} from 'react';

import {InitialsAvatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {PagedList} from '../../../components/PagedList';
import {QueryState} from '../../../components/QueryState';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useIsAdmin} from '../../../hooks/sessionHooks';
import {
  useGetCustomerQuery,
  useListCustomerOrdersInfiniteQuery,
} from '../../../services/customersApi';
import {useStartRental} from '../../register/useStartRental';
import {ContactButtons} from './ContactButtons';
import {CustomerStatistics} from './CustomerStatistics';
import {EditCustomerSheet} from './EditCustomerSheet';
import {EraseCustomerButton} from './EraseCustomerButton';
import {RentalHistoryRow} from './RentalHistoryRow';

interface CustomerDetailProps {
  customerId: string;
  onErased(): void;
}

export function CustomerDetail({
  customerId,
  onErased,
}: CustomerDetailProps): ReactElement {
  const isAdmin = useIsAdmin();
  const startRental = useStartRental();
  const customerQuery = useGetCustomerQuery(customerId);
  const orderQuery = useListCustomerOrdersInfiniteQuery(customerId);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <QueryState query={customerQuery}>
      {customer => (
        <Column flex={1}>
          <Row>
            <InitialsAvatar name={customer.name} />
            <Column flex={1}>
              <Text role="heading" variant="title" numberOfLines={2}>
                {customer.name}
              </Text>
            </Column>
            {isAdmin && (
              <EraseCustomerButton customer={customer} onErased={onErased} />
            )}
          </Row>
          <PagedList
            query={orderQuery}
            header={
              <>
                <ContactButtons customer={customer} />
                <Notice icon="document-text-outline" message={customer.notes} />
                <CustomerStatistics customerId={customerId} />
                <Text role="heading" variant="label">
                  Rental history
                </Text>
              </>
            }
            emptyState={{icon: 'receipt-outline', title: 'No rentals yet'}}
            renderItem={order => <RentalHistoryRow order={order} />}
          />
          <Row>
            <Button
              label="Edit"
              variant="outline"
              flex={1}
              onPress={() => setIsEditing(true)}
            />
            <Button
              label="New rental"
              icon="cart-outline"
              flex={2}
              onPress={() => startRental({customer})}
            />
          </Row>
          {isEditing && (
            <EditCustomerSheet
              customer={customer}
              onClose={() => setIsEditing(false)}
            />
          )}
        </Column>
      )}
    </QueryState>
  );
}
