import type {CashMovement} from '@dueback/domain/api/cashDrawer';
import type {ReactElement} from 'react';

import {IconAvatar} from '../../../components/Avatar';
import {Divider} from '../../../components/Divider';
import {ListRow} from '../../../components/ListRow';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';

const APPEARANCE_BY_TYPE = {
  paid_in: {sign: '+', icon: 'arrow-down', tone: 'success'},
  paid_out: {sign: '−', icon: 'arrow-up', tone: 'warning'},
} as const;

export function CashMovementRows({
  movements,
}: {
  movements: readonly CashMovement[];
}): ReactElement | null {
  const {formatMoney, formatDateTime} = useFormatters();
  if (movements.length === 0) {
    return null;
  }
  return (
    <Column>
      <Divider />
      <Text role="heading" variant="label">
        Paid in and out
      </Text>
      {movements.map(movement => {
        const {sign, icon, tone} = APPEARANCE_BY_TYPE[movement.type];
        return (
          <ListRow
            key={movement.id}
            variant="plain"
            title={movement.reason}
            subtitle={`${formatDateTime(movement.createdAt)} · ${movement.userName}`}
            leading={<IconAvatar icon={icon} tone={tone} />}
            value={sign + formatMoney(movement.amount)}
          />
        );
      })}
    </Column>
  );
}
