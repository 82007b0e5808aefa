import type {CustomerContact} from '@dueback/domain/api/customers';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {IconAvatar, InitialsAvatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {spacing} from '../../../theme/theme';
import {CustomerPickerSheet} from '../../customers/components/CustomerPickerSheet';
import {useCartActions} from '../cartHooks';

export function CartCustomer({
  customer,
}: {
  customer: CustomerContact | null;
}): ReactElement {
  const {setCustomer, updateCart} = useCartActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const contact = customer?.phone ?? customer?.email;
  return (
    <Row gap="none">
      <Touchable
        aria-label={
          customer ? `Change customer, ${customer.name}` : 'Add customer'
        }
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}>
        {customer ? (
          <InitialsAvatar name={customer.name} />
        ) : (
          <IconAvatar icon="person-add-outline" />
        )}
        <Column flex={1} gap="none">
          <Text
            variant="strong"
            color={customer ? 'textPrimary' : 'accentText'}
            numberOfLines={1}>
            {customer?.name ?? 'Add customer'}
          </Text>
          {contact ? (
            <Text variant="caption" numberOfLines={1}>
              {contact}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {customer && (
        <IconButton
          icon="close"
          color="textSecondary"
          label="Remove customer"
          onPress={() => updateCart({customer: null})}
        />
      )}
      {isPickerOpen && (
        <CustomerPickerSheet
          onSelect={setCustomer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
