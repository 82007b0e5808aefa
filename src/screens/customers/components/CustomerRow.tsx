import type {Customer} from '@dueback/domain/api/customers';
import type {ReactElement} from 'react';

import {InitialsAvatar} from '../../../components/Avatar';
import {ListRow, type ListRowProps} from '../../../components/ListRow';

interface CustomerRowProps extends Pick<
  ListRowProps,
  'isSelected' | 'hasChevron' | 'onPress'
> {
  customer: Customer;
}

export function CustomerRow({
  customer,
  ...rowProps
}: CustomerRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={customer.name}
      subtitle={[customer.phone, customer.email].filter(Boolean).join('\n')}
      leading={<InitialsAvatar name={customer.name} />}
    />
  );
}
