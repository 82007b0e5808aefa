import type {Order} from '@dueback/domain/api/orders';
import type {PropsWithChildren, ReactElement} from 'react';

import {IconAvatar, InitialsAvatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useContactActions} from '../../../hooks/useContactActions';
import {useResponsive} from '../../../hooks/useResponsive';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

/** `children` are further icon buttons. */
export function OrderHeader({
  order,
  children,
}: PropsWithChildren<{order: Order}>): ReactElement {
  const navigation = useAppNavigation();
  const {callPhone} = useContactActions();
  const {isPhone} = useResponsive();
  const {customer} = order;

  const phone = customer?.phone;
  return (
    <Row>
      {customer ? (
        <InitialsAvatar name={customer.name} />
      ) : (
        <IconAvatar icon="person-outline" />
      )}
      <Column flex={1} gap="none">
        <Text role="heading" variant="title">
          Order #{order.number}
        </Text>
        <Text variant="caption">
          {[customer?.name ?? 'Walk-in', phone]
            .filter(Boolean)
            .join(isPhone ? '\n' : ' · ')}
        </Text>
      </Column>
      <Row gap="none">
        {children}
        {phone ? (
          <IconButton
            icon="call-outline"
            label={`Call ${customer.name}`}
            onPress={() => callPhone(phone)}
          />
        ) : null}
        {customer && (
          <IconButton
            icon="person-circle-outline"
            label="Open customer"
            onPress={() =>
              navigation.navigate('CustomerDetail', {customerId: customer.id})
            }
          />
        )}
      </Row>
    </Row>
  );
}
