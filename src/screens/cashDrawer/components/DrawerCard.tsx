import type {
  CashDrawer,
  CashMovementType,
} from '@dueback/domain/api/cashDrawer';
import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {Panel} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useResponsive} from '../../../hooks/useResponsive';
import {CashFlowRows} from './CashFlowRows';
import {CashMovementRows} from './CashMovementRows';

export type DrawerAction = CashMovementType | 'count';

interface DrawerCardProps {
  drawer: CashDrawer;
  onAction(action: DrawerAction): void;
}

export function DrawerCard({drawer, onAction}: DrawerCardProps): ReactElement {
  const {lastCount} = drawer;
  const {isPhone} = useResponsive();
  const {formatMoney, formatDateTime} = useFormatters();
  const closeButton = (
    <Button
      label="Close drawer"
      icon="lock-closed-outline"
      flex={isPhone ? undefined : 2}
      onPress={() => onAction('count')}
    />
  );
  return (
    <Panel>
      <Column gap="none">
        <Text role="heading" variant="label">
          Expected in drawer
        </Text>
        <Text
          variant={isPhone ? 'headline' : 'display'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit>
          {formatMoney(drawer.expectedAmount)}
        </Text>
        <Text variant="caption">
          {lastCount
            ? `Last counted ${formatDateTime(lastCount.createdAt)} by ${lastCount.userName}`
            : 'Not counted yet'}
        </Text>
      </Column>
      <Divider />
      <CashFlowRows flow={drawer} />
      <Row>
        <Button
          label="Pay in"
          icon="arrow-down"
          variant="outline"
          flex={1}
          onPress={() => onAction('paid_in')}
        />
        <Button
          label="Pay out"
          icon="arrow-up"
          variant="outline"
          flex={1}
          onPress={() => onAction('paid_out')}
        />
        {!isPhone && closeButton}
      </Row>
      {isPhone && closeButton}
      <CashMovementRows movements={drawer.movements} />
    </Panel>
  );
}
